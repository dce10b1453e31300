import type { Motor } from '../stores/api/generatedApi';

/** Orders motors for linking: those without a sensor first, then by name ("Pump 2" before "Pump 10"). */
export function sortLinkCandidates<Candidate extends Pick<Motor, 'name' | 'sensorId'>>(
  motors: readonly Candidate[],
  locale: string,
): Candidate[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...motors].sort(
    (first, second) =>
      Number(first.sensorId !== null) - Number(second.sensorId !== null) ||
      collator.compare(first.name, second.name),
  );
}
