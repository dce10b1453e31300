/** The source of all domain time. Queries receive it as a parameter and never call SQL `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
