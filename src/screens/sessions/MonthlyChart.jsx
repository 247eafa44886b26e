import { keepPreviousData } from '@tanstack/react-query';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { Card } from '../../components/Card';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatLocalDate } from '../../domain/sessionTime';
import { formatCount } from '../../domain/text';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';

const LABEL_HEIGHT = 18;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 3;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + LABEL_HEIGHT;
const BAR_WIDTH_RATIO = 0.74;
/** A longer number is wider than its column. */
const MAX_LABELLED_COUNT = 999;

const formatCatches = (catchCount) => formatCount(catchCount, 'catch', 'catches');

/**
 * The catches of the last 12 months as bars, with the current month highlighted.
 * @param {{ rigId: string | null }} props `rigId` limits the chart to one rig.
 */
export function MonthlyChart({ rigId }) {
  const { colors, fonts } = useTheme();
  const { sessionList } = useServices();
  const { data: months = [] } = useNotebookQuery(
    ['monthlyTotals', rigId],
    () => sessionList.listMonthlyTotals({ rigId }),
    { placeholderData: keepPreviousData },
  );
  const catchCounts = months.map(({ catchCount }) => catchCount);
  const totalCatchCount = catchCounts.reduce((sum, catchCount) => sum + catchCount, 0);
  const maxCatchCount = Math.max(1, ...catchCounts);
  const description = months
    .map(({ startTime, catchCount }) => `${formatLocalDate(startTime, 'MMMM')} ${formatCatches(catchCount)}`)
    .join(', ');
  const convertToPercent = (columnCount) => `${(100 * columnCount) / months.length}%`;

  function renderColumn({ startTime, catchCount }, index) {
    const isCurrent = index === months.length - 1;
    const barHeight = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * catchCount) / maxCatchCount;
    const textProps = {
      x: convertToPercent(index + 0.5),
      textAnchor: 'middle',
      fontFamily: isCurrent ? fonts.bold : fonts.medium,
      fill: isCurrent ? colors.text : colors.textSecondary,
    };
    return (
      <G key={startTime}>
        {catchCount > 0 && maxCatchCount <= MAX_LABELLED_COUNT && (
          <Text {...textProps} y={BASELINE_Y - barHeight - 5} fontSize={11}>
            {catchCount}
          </Text>
        )}
        <Rect
          x={convertToPercent(index + (1 - BAR_WIDTH_RATIO) / 2)}
          y={BASELINE_Y - barHeight}
          width={convertToPercent(BAR_WIDTH_RATIO)}
          height={barHeight}
          rx={Math.min(4, barHeight / 2)}
          fill={isCurrent ? colors.primary : colors.muted}
        />
        <Text {...textProps} y={CHART_HEIGHT - 2} fontSize={12}>
          {formatLocalDate(startTime, 'MMMMM')}
        </Text>
      </G>
    );
  }

  return (
    <Card title="Last 12 months" trailingText={months.length > 0 ? formatCatches(totalCatchCount) : null}>
      <View accessible role="img" aria-label={`Catches by month: ${description}`}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {months.map(renderColumn)}
        </Svg>
      </View>
    </Card>
  );
}
