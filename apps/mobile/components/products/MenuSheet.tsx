import {
  countCharacters,
  LENGTHS,
  LIMITS,
  type ProductInput,
  type Venue,
} from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { FormSheet } from '@/components/shared/FormSheet';
import { TextField } from '@/components/shared/TextField';
import { addProducts, fetchVenue } from '@/lib/api/registration';
import { tellErrorsShown } from '@/lib/errors-shown';
import { leavesDoubt } from '@/lib/outcome';
import { newProducts, readMenu } from '@/lib/products/typed-menu';
import { useKeyedSend } from '@/lib/use-keyed-send';
import { useWrite } from '@/lib/write';
import { useProductDrafts } from '@/stores/product-draft';
import { showToast } from '@/stores/toast';

const NAME_START = 30;

function isTooLong({ name, description }: ProductInput): boolean {
  return (
    countCharacters(name) > LENGTHS.name.max ||
    countCharacters(description) > LENGTHS.description.max
  );
}

/** Adds a whole menu, a line for each product. */
export function MenuSheet({ venue, onClose }: { venue: Venue; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const text = useProductDrafts(({ menu }) => menu);
  const [isChecked, setChecked] = useState(false);
  const [isInDoubt, setInDoubt] = useState(false);
  const add = useKeyedSend((products: ProductInput[], key) => addProducts(venue.id, products, key));
  const menu = readMenu(text);
  const added = newProducts(menu, venue.products);
  const room = LIMITS.productsPerVenue - venue.products.length;

  function close(): void {
    useProductDrafts.setState({ menu: '' });
    onClose();
  }

  const adding = useWrite({
    send: async () => {
      // An earlier try may have added them, or may still be on its way.
      const products = newProducts(menu, (await fetchVenue(venue.id)).products);
      if (products.length > 0) await add(products);
    },
    refreshes: ['/venues'],
    refusalTexts: {
      limit_reached: t('registration.products.full', { limit: LIMITS.productsPerVenue }),
    },
    onError: (error) => setInDoubt(leavesDoubt(error, isInDoubt)),
    onSuccess: () => {
      showToast({ message: t('registration.menu.added') });
      close();
    },
  });

  function findProblem(): string | undefined {
    const long = added.find(isTooLong);
    if (long)
      return t('registration.menu.tooLong', {
        start: [...long.name].slice(0, NAME_START).join(''),
        limit: LENGTHS.name.max,
      });
    if (added.length > room) return t('registration.menu.tooMany', { count: room });
    return menu.length === 0 ? t('registration.menu.empty') : undefined;
  }

  function submit(): void {
    setChecked(true);
    if (findProblem()) tellErrorsShown();
    else adding.run();
  }

  const repeated = menu.length - added.length;
  return (
    <FormSheet
      title={t('registration.menu.title')}
      form={{ ...adding, isDirty: text.trim() !== '', submit }}
      submitLabel={
        added.length > 0
          ? t('registration.menu.add', { count: added.length })
          : t('registration.menu.addNone')
      }
      discardMessage={isInDoubt ? t('registration.menu.discardInDoubt') : undefined}
      onClose={close}
    >
      <TextField
        multiline
        label={t('registration.menu.label')}
        placeholder={t('registration.menu.example')}
        hint={t('registration.menu.hint')}
        error={isChecked ? findProblem() : undefined}
        value={text}
        editable={!adding.isPending}
        onChangeText={(typed) => {
          useProductDrafts.setState({ menu: typed });
          adding.clearError();
        }}
      />
      {repeated > 0 && (
        <AppText role="status" variant="caption" tone="soft">
          {t('registration.menu.repeated', { count: repeated })}
        </AppText>
      )}
    </FormSheet>
  );
}
