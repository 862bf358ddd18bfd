import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { CATEGORIES, CONDITIONS } from '@teeward/rules/shop/labels';
import { MAX_LISTING_PHOTOS } from '@teeward/rules/shop/limits';
import { listOf } from '@teeward/rules/text';
import { Row } from '../../design-system';
import useAbout from '../../hooks/useAbout';
import useMe from '../../hooks/useMe';
import useSchemaForm from '../../hooks/useSchemaForm';
import AmountField from '../form/AmountField';
import ChoiceField from '../form/ChoiceField';
import DiscardGuard from '../form/DiscardGuard';
import PayoutNeeded from '../form/PayoutNeeded';
import TextField from '../form/TextField';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import PhotosField from '../photos/PhotosField';
import CategoryDetailFields from './CategoryDetailFields';
import { createListingFormSchema, toFormValues } from './listingFormValues';
import SellerProceeds from './SellerProceeds';
import ShipsToField from './ShipsToField';
import useSaveListing from './useSaveListing';

// Every other field that can be invalid has a name that reads as a word.
const FIELD_TITLES = { priceMinor: 'price', shippingMinor: 'shipping' };

/** Names the invalid fields, which may be scrolled out of view. */
const summarizeErrors = (form) => {
  const { errors } = form.formState;
  const titles = Object.keys(form.getValues())
    .filter((name) => errors[name])
    .map((name) => FIELD_TITLES[name] ?? name);
  return titles.length > 0 ? `Check the ${listOf(titles)}.` : null;
};

/** `listing` provides the initial values. With an `id` it is updated; without, one is created. */
export default function ListingForm({ listing }) {
  const navigation = useNavigation();
  const me = useMe();
  const { currency } = useAbout();
  const isEdit = Boolean(listing.id);
  const isPublished = isEdit && listing.status !== 'draft';
  const schema = useMemo(() => createListingFormSchema(currency, isEdit), [currency, isEdit]);
  const form = useSchemaForm(schema, toFormValues(listing, currency));
  const save = useSaveListing(listing.id, form);

  const submitValues = (values) => {
    if (values.status === 'active' && !me.payoutAccountId) navigation.navigate('PayoutSetup');
    else save.mutate(values);
  };
  const createSaveAction = (title, status) => ({
    title,
    requiresNetwork: true,
    disabled: save.isPending,
    busy: save.isPending && form.getValues('status') === status,
    onPress: () => {
      form.setValue('status', status);
      form.handleSubmit(submitValues)();
    },
  });

  return (
    <>
      <Body gap="lg">
        <PhotosField hasCover form={form} name="photos" label="Photos" limit={MAX_LISTING_PHOTOS} />
        <TextField form={form} name="title" label="Title" placeholder="e.g. Tour driver, 10.5°" />
        <ChoiceField form={form} name="category" label="Category" options={CATEGORIES} />
        <CategoryDetailFields form={form} />
        <ChoiceField form={form} name="condition" label="Condition" options={CONDITIONS} />
        <TextField form={form} name="brand" label="Brand (optional)" autoCapitalize="words" autoCorrect={false} />
        <TextField multiline form={form} name="description" label="Description (optional)" placeholder="How much use it has had, any marks, and what's included" />
        <Row gap="md" align="flex-start">
          <AmountField grow form={form} name="priceMinor" label="Price" currency={currency} />
          <AmountField grow form={form} name="shippingMinor" label="Shipping" hint="0 if it's free" currency={currency} />
        </Row>
        {me.isShop && <TextField form={form} name="quantity" label="Quantity in stock" hint="Shipping is charged once per order." inputMode="numeric" />}
        <SellerProceeds form={form} currency={currency} />
        <ShipsToField form={form} />
        <PayoutNeeded purpose="publish a listing" />
      </Body>
      <ActionBar
        note={summarizeErrors(form)}
        secondary={isPublished ? null : createSaveAction('Save draft', 'draft')}
        action={createSaveAction(isPublished ? 'Save changes' : 'Publish', 'active')}
      />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={save.isSavedRef} />
    </>
  );
}
