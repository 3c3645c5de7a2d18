import { Text, View } from 'react-native';
import { Decimal } from '../../../rules/index.js';

/** `bars` are `{ label, value }`, and one below zero is red. A screen reader says `spoken`. */
const BarChart = ({ bars, labelEvery, spoken, tall = false }) => {
  const values = bars.map(({ value }) => new Decimal(value));
  const tallest = values.reduce((most, value) => (value.abs().gt(most) ? value.abs() : most), new Decimal(0));
  const heightOf = (value) =>
    value.eq(0) ? 0 : `${Math.max(4, value.abs().times(100).div(tallest).round().toNumber())}%`;

  return (
    <View role="img" accessible aria-label={spoken}>
      <View className={`flex-row items-end border-b border-edge ${tall ? 'h-40' : 'h-10'}`}>
        {values.map((value, place) => (
          <View key={place} className="h-full flex-1 justify-end px-px">
            <View style={{ height: heightOf(value) }} className={value.lt(0) ? 'bg-bad' : 'bg-brand'} />
          </View>
        ))}
      </View>
      <View className="flex-row overflow-hidden">
        {bars
          .filter((_, place) => place % labelEvery === 0)
          .map(({ label }, place) => {
            const span = Math.min(labelEvery, bars.length - place * labelEvery);
            return (
              <View key={place} style={{ flex: span }}>
                <Text numberOfLines={1} className="text-xs tabular-nums text-muted">
                  {span > labelEvery / 2 ? label : ''}
                </Text>
              </View>
            );
          })}
      </View>
    </View>
  );
};

export default BarChart;
