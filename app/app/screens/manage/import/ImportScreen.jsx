import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { useManaged, useStoreUrl } from '../kit';
import OwnedNotice from '../kit/OwnedNotice';
import Columns from './Columns';
import { Changes, Counts, Problems, Summary } from './Preview';
import Question from './Question';
import { useImport } from './useImport';

const ImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { online, data: catalog } = useManaged(`${useStoreUrl()}/products`);
  const upload = useImport();
  const { file, preview, done, error, busy } = upload;
  const ownedBy = catalog?.ownedBy;
  const hasProblems = preview && !preview.question && preview.counts.problems > 0;
  const isReady = preview && !preview.question && !hasProblems;
  const acceptPriceJumps = isReady && preview.counts.priceJumps > 0;

  const footer = (
    <>
      {!online && <Notice tone="warn" message={t('manage.needsNetwork')} />}
      {error?.code === 'file_unreadable' ? (
        <Notice
          tone="bad"
          message={t(`imports.unreadable.${error.details.cause}`, { line: error.details.line })}
        />
      ) : (
        <ErrorNotice error={error} />
      )}
      {isReady && (
        <ActionButton
          label={t(acceptPriceJumps ? 'imports.saveWithJumps' : 'imports.save')}
          busy={busy}
          disabled={!online}
          onPress={() => upload.save({ acceptPriceJumps })}
        />
      )}
      {done && (
        <ActionButton
          label={t('imports.toTill')}
          onPress={() => navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Till' }] })}
        />
      )}
      <ActionButton
        variant={file || done ? 'quiet' : 'primary'}
        label={t(file || done ? 'imports.chooseAnother' : 'imports.choose')}
        busy={busy && !isReady}
        disabled={!online}
        onPress={upload.choose}
      />
    </>
  );

  return (
    <Screen title={t('manage.rows.Import.title')} subtitle={file?.name} footer={!ownedBy && footer} scroll>
      {ownedBy && <OwnedNotice ownedBy={ownedBy} />}
      {!ownedBy && !file && !done && (
        <EmptyState
          icon="upload-file"
          title={t('imports.intro.title')}
          message={t('imports.intro.message')}
        />
      )}
      {done && <Notice tone="ok" title={t('imports.done')} />}
      {done && <Counts counts={done} />}
      {preview?.question && <Question upload={upload} />}
      {hasProblems && <Problems preview={preview} />}
      {isReady && <Summary preview={preview} />}
      {preview?.columns.length > 0 && <Columns upload={upload} />}
      {isReady && <Changes preview={preview} />}
    </Screen>
  );
};

export default ImportScreen;
