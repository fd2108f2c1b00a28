import {
  MAX_ADDRESS_LENGTH,
  type Coordinates,
  type FoundAddress,
} from '@doorpost/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import { useEffect, useState, type FC } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useAddressAtQuery } from '../../../api/geocode';
import { FormInput, Notice } from '../../../components/ui';
import type { FacilityFields } from '../facilityFields';

interface Props {
  form: UseFormReturn<FacilityFields>;
  place: Coordinates | undefined;
}

const NOT_FOUND: FoundAddress = { address: '', precision: 'none' };

const WHAT_IS_MISSING: Record<FoundAddress['precision'], string | null> = {
  house: null,
  street: 'Only the street was found. Add the house number.',
  town: 'Only the town was found. Add the street and the house number.',
  none: 'Address not found',
};

/** Fills itself in unless something was typed. Otherwise the address that was found is only offered. */
export const AddressField: FC<Props> = ({ form, place }) => {
  const { control, getValues, setValue } = form;
  const address = useWatch({ control, name: 'address' });
  const { currentData, isError, isFetching } = useAddressAtQuery(
    place ?? skipToken,
  );
  const found = currentData ?? (isError ? NOT_FOUND : undefined);
  const [used, setUsed] = useState<FoundAddress>();

  useEffect(() => {
    const isUntouched = ['', used?.address].includes(getValues('address'));
    if (found && found !== used && isUntouched) {
      setValue('address', found.address);
      setUsed(found);
    }
  }, [found, used, getValues, setValue]);

  const accept = (offered: FoundAddress): void => {
    setValue('address', offered.address, { shouldDirty: true });
    setUsed(offered);
  };

  const isAsFound = found?.address === address;
  const missing = isAsFound && WHAT_IS_MISSING[found.precision];
  const isOffered =
    found?.precision === 'house' && found !== used && !isAsFound;

  return (
    <>
      <FormInput
        control={control}
        name="address"
        label="Address"
        placeholder={
          isFetching ? 'Looking up the address…' : 'Street, number and town'
        }
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {missing ? (
        <Notice tone="waiting" icon={MapPinPen} text={missing} />
      ) : null}
      {isOffered && (
        <Notice
          tone="primary"
          icon={MapPin}
          text={`Found here: ${found.address}`}
          action={{ title: 'Use', onPress: () => accept(found) }}
        />
      )}
    </>
  );
};
