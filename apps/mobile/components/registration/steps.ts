import type { IconName } from '@/lib/icon-name';
import type { VenueField } from '@/lib/venue-form/venue-values';
import { REGISTRATION_STEPS, type RegistrationStep } from '@/stores/venue-draft';

export const STEPS: Record<RegistrationStep, { icon: IconName; fields: VenueField[] }> = {
  find: { icon: 'search', fields: ['name'] },
  place: { icon: 'map-pin', fields: ['address', 'lat', 'lon', 'phone'] },
  hours: { icon: 'clock', fields: ['hours'] },
  offer: { icon: 'heart', fields: ['categories', 'dedicated', 'features', 'description'] },
  preview: { icon: 'eye', fields: [] },
};

export function firstStepWith(fields: string[]): RegistrationStep | undefined {
  return REGISTRATION_STEPS.find((step) =>
    STEPS[step].fields.some((name) => fields.includes(name)),
  );
}
