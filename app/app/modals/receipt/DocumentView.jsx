import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useLargeText } from '../../hooks/useLayout';

const GAP = 2;

const QR_SIZE = 132;

const HEIGHTS = { rule: 13, qr: QR_SIZE + 24 };

/** A block's height at the usual text size, unless it wraps. */
const leastHeightOf = ({ type, large }) => HEIGHTS[type] ?? (large ? 24 : 20);

const lookOf = ({ bold, large, detail }) =>
  `tabular-nums ${large ? 'text-row' : 'text-sm'} ${bold ? 'font-bold' : ''} ${detail ? 'pl-3 text-muted' : 'text-ink'}`;

const Code = ({ value }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('receipts.qrCode')} className="items-center py-3">
      <QRCode value={value} size={QR_SIZE} />
    </View>
  );
};

const DocumentBlock = ({ block }) => {
  const largeText = useLargeText();
  const look = lookOf(block);

  if (block.type === 'rule') return <View className="my-1.5 border-b border-line" />;
  if (block.type === 'text') {
    return <Text className={`${look} ${block.center ? 'text-center' : ''}`}>{block.text}</Text>;
  }
  if (block.type === 'qr') return <Code value={block.value} />;
  if (block.type === 'row') {
    return (
      <View className={largeText ? '' : 'flex-row gap-2'}>
        <Text className={`${largeText ? '' : 'min-w-0 flex-1'} ${look}`}>{block.label}</Text>
        <Text className={`${largeText ? '' : 'max-w-[60%]'} text-right ${look}`}>{block.value}</Text>
      </View>
    );
  }
  return (
    <View className="flex-row gap-1">
      {block.cells.map((cell, index) => (
        <Text key={index} className={`min-w-0 flex-1 ${look} ${index > 0 ? 'text-right' : ''}`}>
          {cell}
        </Text>
      ))}
    </View>
  );
};

// The least that the blocks will take, so that the buttons under them stay where they first showed.
const roomFor = (blocks) => ({
  height: blocks.reduce((sum, block) => sum + leastHeightOf(block) + GAP, -GAP),
});

/**
 * A receipt, a slip or a report, as it will come out on paper. Its dialog shows first, with the change to give,
 * and the blocks follow in a render that a scan may interrupt.
 */
const DocumentView = ({ document }) => {
  const isDrawn = useDeferredValue(true, false);
  return (
    <View role="group" aria-label={document.title} className="rounded border border-line bg-surface p-3">
      {isDrawn ? (
        <View style={{ gap: GAP }}>
          {document.blocks.map((block, index) => (
            <DocumentBlock key={index} block={block} />
          ))}
        </View>
      ) : (
        <View style={roomFor(document.blocks)} />
      )}
    </View>
  );
};

export default memo(DocumentView);
