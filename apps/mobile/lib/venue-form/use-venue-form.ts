import type { Place, Venue, VenueInput } from '@breakfast/contract';
import { check, venueFieldsSchema, venueInputSchema } from '@breakfast/contract/schemas';
import type { readPhone } from '@breakfast/contract/phone';
import { useState } from 'react';
import * as z from 'zod';
import { ApiError, isRefusal } from '@/lib/api/api-error';
import { placeAtRead } from '@/lib/api/registration';
import { venueRead } from '@/lib/api/venues';
import { useForm, type Form } from '@/lib/form';
import { putAnswer, useRead } from '@/lib/read';
import { usePhoneRules } from '@/lib/use-phone-rules';
import type { WriteOptions } from '@/lib/write';
import { pinOf, toVenueInput, type VenueValues } from './venue-values';

type PhoneReader = typeof readPhone;

export interface VenueForm extends Form<VenueValues> {
  /** What the map has at the pin, once that is known. */
  placeAtPin: Place | undefined;
}

interface VenueFormOptions {
  initial: VenueValues;
  send: (input: VenueInput) => Promise<Venue>;
  afterLostAnswer?: WriteOptions<VenueInput, Venue>['afterLostAnswer'];
  onSuccess: (venue: Venue) => void;
  /** Names the fields that stopped the form, so that the screen can turn to them. */
  onFault: (fields: string[]) => void;
}

const formSchema = venueInputSchema.safeExtend({ claim: z.never().optional() });

/** Until the reader and the pin's country are there, the number is left to the server. */
function schemaFor(read: PhoneReader | undefined, country: string | null): z.ZodType<VenueInput> {
  if (!read || !country) return formSchema;
  return formSchema.safeExtend({
    phone: venueFieldsSchema.shape.phone.superRefine((typed, context) => {
      const phone = typed === null ? undefined : read(typed, country);
      if (phone?.ok === false) context.addIssue({ code: 'custom', params: phone.problems.phone });
    }),
  });
}

export function useVenueForm({ onSuccess, onFault, ...options }: VenueFormOptions): VenueForm {
  const [country, setCountry] = useState<string | null>(null);
  const schema = schemaFor(usePhoneRules()?.readPhone, country);
  const form = useForm({
    schema,
    ...options,
    toInput: toVenueInput,
    refusalFields: { listing_taken: 'osmId' },
    // `/me` reveals a registration that went through although its answer was lost.
    refreshes: ['/me', '/venues'],
    onSuccess: (venue) => {
      putAnswer(venueRead(venue.id), venue);
      onSuccess(venue);
    },
    onError: (error) => {
      if (isRefusal(error, 'listing_taken')) onFault(['osmId']);
      else if (error instanceof ApiError) onFault(Object.keys(error.problems));
    },
  });

  const pin = pinOf(form.values);
  const placeAtPin = useRead(placeAtRead(pin), { enabled: pin !== null }).data;
  const countryAtPin = placeAtPin?.country ?? null;
  if (countryAtPin !== country) setCountry(countryAtPin);

  function submit(): void {
    const checked = check(schema, toVenueInput(form.values));
    if (!checked.ok) onFault(Object.keys(checked.problems));
    form.submit();
  }

  return { ...form, placeAtPin, submit };
}
