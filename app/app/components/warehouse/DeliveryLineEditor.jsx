import { joiResolver } from '@hookform/resolvers/joi';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { REJECTION_REASONS } from '../../../../rules/index.js';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import Confirm from '../../modals/Confirm';
import ActionButton from '../ActionButton';
import Chips from '../Chips';
import Dialog from '../Dialog';
import FormField from '../FormField';
import { deliveryLineSchema, restToAccept } from './deliveryLineForm';
import PhotoField from './PhotoField';

const QUANTITY = { inputMode: 'decimal', selectTextOnFocus: true };

const DeliveryLineEditor = ({ line, onSave, onRemove, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const half = largeText ? '' : 'flex-1';
  const [leaving, setLeaving] = useState(false);
  const acceptedTyped = useRef(line.checked && line.acceptedQty !== restToAccept(line));
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: joiResolver(deliveryLineSchema),
    defaultValues: {
      scannedQty: format.typed(line.scannedQty),
      acceptedQty: format.typed(line.checked ? line.acceptedQty : line.scannedQty),
      rejectedQty: format.typed(line.rejectedQty),
      reason: line.reason,
      photo: line.photoId && { id: line.photoId },
    },
  });
  const { isDirty, isSubmitted } = formState;
  const reason = useController({ control, name: 'reason' });
  const photo = useController({ control, name: 'photo' });
  const save = useAction(handleSubmit(onSave));
  const remove = useAction(onRemove);

  // Until the clerk types it, the accepted quantity follows the other two: scan one, type ten.
  const handleQuantity = (name, text) => {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    acceptedTyped.current ||= name === 'acceptedQty';
    setValue(name, text, options);
    const rest = acceptedTyped.current ? null : restToAccept(getValues());
    setValue('acceptedQty', rest === null ? getValues('acceptedQty') : format.typed(rest), options);
  };

  const quantityField = (name, label, className) => (
    <FormField
      {...QUANTITY}
      control={control}
      name={name}
      label={t(`warehouse.receiving.${label}`)}
      className={className}
      onChangeText={(text) => handleQuantity(name, text)}
    />
  );

  return (
    <>
      <Dialog
        title={line.name ?? t('warehouse.unknownItem')}
        subtitle={t('warehouse.receiving.ordered', { qty: format.qty(line.orderedQty, line.unit) })}
        onClose={isDirty ? () => setLeaving(true) : onClose}
        footer={<ActionButton label={t('common.save')} busy={save.busy} onPress={save.run} />}
      >
        {quantityField('scannedQty', 'delivered')}
        <View className={largeText ? 'gap-3' : 'flex-row gap-3'}>
          {quantityField('acceptedQty', 'accepted', half)}
          {quantityField('rejectedQty', 'rejected', half)}
        </View>
        <View className="gap-1">
          <Text className="text-sm font-semibold text-ink">{t('warehouse.receiving.reason')}</Text>
          <Chips
            label={t('warehouse.receiving.reason')}
            options={REJECTION_REASONS.map((value) => ({
              value,
              label: t(`warehouse.receiving.reasons.${value}`),
            }))}
            value={reason.field.value}
            onChange={reason.field.onChange}
          />
          {reason.fieldState.error && (
            <Text role="alert" className="text-sm text-bad">
              {t(reason.fieldState.error.message)}
            </Text>
          )}
        </View>
        <PhotoField photo={photo.field.value} onChange={photo.field.onChange} />
        {line.lineStatus === 'not_ordered' && (
          <ActionButton variant="quiet" label={t('warehouse.receiving.removeLine')} onPress={remove.run} />
        )}
      </Dialog>
      {leaving && (
        <Confirm
          danger
          title={t('warehouse.receiving.leaveTitle')}
          message={t('warehouse.receiving.leaveMessage')}
          confirmLabel={t('warehouse.receiving.leave')}
          cancelLabel={t('warehouse.receiving.keepEditing')}
          onConfirm={onClose}
          onCancel={() => setLeaving(false)}
        />
      )}
    </>
  );
};

export default DeliveryLineEditor;
