import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const resources = { en, es, fr };
