import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import ServerNotice from '../../../components/ServerNotice';
import OwnedNotice from './OwnedNotice';
import { PanesContext } from './panes';

/**
 * The `rows` of a `source` (from `useManaged`) with the open record of `panes` (from `usePanes`). `rowOf(row)` gives a
 * `ListRow`'s props, and `form(record)` the open record's `RecordForm`. `header` stays above the list. Where the source
 * says `ownedBy`, nothing can be added.
 */
const ListScreen = ({
  title,
  panes,
  source,
  rows,
  rowOf,
  form,
  header,
  actions,
  empty,
  addLabel,
  onAdd,
  onOpen = panes.open,
  children,
}) => {
  const { t } = useTranslation();
  const { wide, record } = panes;
  const ownedBy = source.data?.ownedBy;

  const renderRow = ({ item }) => (
    <ListRow
      testID="record"
      selected={item.id === record?.id}
      onPress={() => onOpen(item)}
      {...rowOf(item)}
    />
  );

  return (
    <Screen title={title} actions={actions} wide={wide} toastClassName="mb-16">
      <View className="flex-1 flex-row">
        {(wide || !record) && (
          <View className={wide ? 'w-[40%] min-w-[320px] border-r border-line' : 'flex-1'}>
            {header}
            <ServerNotice source={source} offlineMessage={t('manage.needsNetwork')} />
            {ownedBy && !record && <OwnedNotice ownedBy={ownedBy} className="mx-4 my-2" />}
            <LongList
              data={rows}
              extraData={panes}
              loading={source.loading}
              renderItem={renderRow}
              empty={source.data ? empty : null}
            />
            {onAdd && source.data && !ownedBy && (
              <View className="border-t border-line px-4 py-3">
                <ActionButton
                  icon="add"
                  variant={record ? 'secondary' : 'primary'}
                  label={addLabel}
                  onPress={onAdd}
                />
              </View>
            )}
          </View>
        )}
        {(wide || record) && (
          <View testID={wide ? undefined : 'form-alone'} className={`flex-1 ${record ? '' : 'bg-ground'}`}>
            <PanesContext value={panes}>
              {record ? (
                <Fragment key={panes.turn}>{form(record)}</Fragment>
              ) : (
                <EmptyState icon="touch-app" title={t('manage.chooseRow')} />
              )}
            </PanesContext>
          </View>
        )}
      </View>
      {children}
      {panes.question}
    </Screen>
  );
};

export default ListScreen;
