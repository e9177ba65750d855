import type { IconName } from '@/lib/icon-name';
import type { VenueField } from './venue-values';

export const REGISTRATION_STEPS = ['find', 'place', 'hours', 'offer', 'preview'] as const;
export type RegistrationStep = (typeof REGISTRATION_STEPS)[number];

export const STEPS: Record<RegistrationStep, { icon: IconName; fields: VenueField[] }> = {
  find: { icon: 'search', fields: ['name', 'claim', 'osmId'] },
  place: { icon: 'map-pin', fields: ['address', 'lat', 'lon', 'phone', 'claim'] },
  hours: { icon: 'clock', fields: ['hours'] },
  offer: { icon: 'heart', fields: ['categories', 'dedicated', 'features', 'description'] },
  preview: { icon: 'eye', fields: ['contactName', 'businessNumber'] },
};

export function firstStepWith(fields: string[]): RegistrationStep | undefined {
  return REGISTRATION_STEPS.find((step) =>
    STEPS[step].fields.some((name) => fields.includes(name)),
  );
}
