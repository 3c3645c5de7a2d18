import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { isZero, openLots, REJECTION_REASONS } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Chips from '../../../components/Chips';
import Dialog from '../../../components/Dialog';
import FormField from '../../../components/FormField';
import { forgetForm, keepForm } from '../../../data/warehouse/keptForm.js';
import { takePhoto } from '../../../devices/photo';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLayout';
import Confirm from '../../../modals/Confirm';
import { useFigureCheck } from '../../../modals/useFigureCheck';
import LotFields, { typedLots } from '../lots/LotFields';
import { deliveryLineSchema, restOf } from './deliveryLineForm';
import DeliveryPhoto from './DeliveryPhoto';

const QUANTITY = { inputMode: 'decimal', selectTextOnFocus: true };

/** `getForm` gives the `{ line, values }` to come back to, should the camera end the app. */
const PhotoField = ({ deliveryId, getForm, photo, onChange }) => {
  const { t } = useTranslation();
  const data = useData();
  const take = useAction(async () => {
    const jpegBase64 = await takePhoto(() => keepForm(data, deliveryId, getForm())).finally(() =>
      forgetForm(data),
    );
    if (jpegBase64) onChange({ jpegBase64 });
  });

  return (
    <View className="gap-2">
      {photo && <DeliveryPhoto photo={photo} />}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          icon="photo-camera"
          className="grow"
          label={t(photo ? 'warehouse.receiving.retakePhoto' : 'warehouse.receiving.takePhoto')}
          busy={take.busy}
          onPress={take.run}
        />
        {photo && (
          <ActionButton
            variant="quiet"
            label={t('warehouse.receiving.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
};

const DeliveryLineEditor = ({ deliveryId, line, onSave, onRemove, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const half = largeText ? '' : 'flex-1';
  const [leaving, setLeaving] = useState(false);
  const acceptedTyped = useRef(
    line.checked && line.acceptedQty !== restOf(line.scannedQty, line.rejectedQty),
  );
  const rejectedTyped = useRef(!isZero(line.rejectedQty));
  const [isMeant, figureCheck] = useFigureCheck();
  const { control, handleSubmit, getValues, setValue, reset, trigger, formState } = useForm({
    resolver: joiResolver(deliveryLineSchema),
    context: { unit: line.unit, askedQty: line.orderedQty },
    defaultValues: {
      scannedQty: format.typed(line.scannedQty),
      acceptedQty: format.typed(line.checked ? line.acceptedQty : line.scannedQty),
      rejectedQty: format.typed(line.rejectedQty),
      reason: line.reason,
      photo: line.photoId && { id: line.photoId },
      lots: line.checked
        ? openLots(line.lots, line.acceptedQty, line.label)
        : openLots(line.sentLots ?? [], line.orderedQty, line.label),
    },
  });
  const { isDirty, isSubmitted } = formState;
  const reason = useController({ control, name: 'reason' });
  const photo = useController({ control, name: 'photo' });
  const lots = useController({ control, name: 'lots' });
  const save = useAction(
    handleSubmit(async (figures) => {
      const delivered = {
        kind: 'stock',
        value: figures.scannedQty,
        expected: line.orderedQty,
        unit: line.unit,
      };
      if (await isMeant(delivered)) await onSave({ ...figures, lots: typedLots(figures.lots ?? []) });
    }),
  );
  const remove = useAction(onRemove);

  // Kept values are changes still to be saved, so closing the form asks first.
  useEffect(() => {
    if (!line.keptValues) return;
    reset(line.keptValues, { keepDefaultValues: true });
    acceptedTyped.current = true;
    rejectedTyped.current = true;
  }, [line, reset]);

  // Until the clerk types it, the accepted quantity follows the other two: scan one, type ten. So does the rejected
  // one, once there is a reason: type six accepted, tap Damaged.
  const handleChange = (name, value) => {
    acceptedTyped.current ||= name === 'acceptedQty';
    rejectedTyped.current ||= name === 'rejectedQty';
    const options = { shouldDirty: true };
    const follow = (follower, qty) => qty !== null && setValue(follower, format.typed(qty), options);
    setValue(name, value, options);
    const { scannedQty, acceptedQty, rejectedQty, reason: why } = getValues();
    if (!acceptedTyped.current) follow('acceptedQty', restOf(scannedQty, rejectedQty));
    else if (!rejectedTyped.current) follow('rejectedQty', why ? restOf(scannedQty, acceptedQty) : '0');
    if (isSubmitted) trigger();
  };

  const quantityField = (name, label, className) => (
    <FormField
      {...QUANTITY}
      control={control}
      name={name}
      label={t(`warehouse.receiving.${label}`)}
      className={className}
      onChangeText={(text) => handleChange(name, text)}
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
            onChange={(value) => handleChange('reason', value === reason.field.value ? null : value)}
          />
          {reason.fieldState.error && (
            <Text role="alert" className="text-sm text-bad">
              {t(reason.fieldState.error.message)}
            </Text>
          )}
        </View>
        <PhotoField
          deliveryId={deliveryId}
          getForm={() => ({ line, values: getValues() })}
          photo={photo.field.value}
          onChange={photo.field.onChange}
        />
        <LotFields rows={lots.field.value ?? []} onChange={lots.field.onChange} />
        {line.lineStatus === 'not_ordered' && (
          <ActionButton variant="quiet" label={t('warehouse.receiving.removeLine')} onPress={remove.run} />
        )}
        {figureCheck}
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
