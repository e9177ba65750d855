const NUMBER_FIRST = new Set(
  'AU CA DZ FR GB IE IN LK LU MA MC MT MY NZ PH SG TH TN US VN ZA'.split(' '),
);

export interface AddressParts {
  street: string;
  number?: string;
  town?: string;
}

/** An address in the order in which its country writes it. */
export function addressLabel(
  { street, number, town }: AddressParts,
  country: string | null,
): string {
  const door = NUMBER_FIRST.has(country ?? '') ? [number, street] : [street, number];
  return [door.filter(Boolean).join(' '), town].filter(Boolean).join(', ');
}
