import { View } from 'react-native';
import { listWindowIntervals } from '../../domain/tables/rateWindows.js';
import { formatHour, MINUTES_PER_DAY, WEEKDAYS } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { getWindowTone } from '../../lib/design/counter';
import { spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const AXIS_HOURS = [0, 6, 12, 18];
const DAY_LABEL_STYLE = { width: spacing.xxxl };
const TRACK_STYLE = { flex: 1, height: spacing.md, borderRadius: spacing.xxs, overflow: 'hidden' };

/** The parts of the windows that fall on `weekday`; one that crosses midnight gives a part to each day. */
function listDaySegments(rateWindows, weekday) {
  return rateWindows.flatMap((window, windowIndex) =>
    listWindowIntervals(window).flatMap(({ startMinute, minuteCount }) => {
      const daysBefore = (weekday - 1 - Math.floor(startMinute / MINUTES_PER_DAY) + 7) % 7;
      const start = (startMinute % MINUTES_PER_DAY) - daysBefore * MINUTES_PER_DAY;
      return start + minuteCount > 0 ? [{ windowIndex, start, minuteCount }] : [];
    }),
  );
}

function toPercent(minuteCount) {
  return `${(minuteCount / MINUTES_PER_DAY) * 100}%`;
}

export function WeekPreview({ rateWindows }) {
  const { t, formatWeekday } = useFormat();
  const { tones } = useColors();
  return (
    <Card gap="xxs" accessible aria-label={t('tableSetup.weekPreview')}>
      <Text variant="control">{t('tableSetup.weekPreview')}</Text>
      {WEEKDAYS.map((weekday) => (
        <Row key={weekday} gap="none">
          <Text variant="meta" color="muted" fit style={DAY_LABEL_STYLE}>
            {formatWeekday(weekday)}
          </Text>
          <View style={[TRACK_STYLE, { backgroundColor: tones.neutral.fill }]}>
            {listDaySegments(rateWindows, weekday).map(({ windowIndex, start, minuteCount }, index) => (
              <View
                key={index}
                style={{
                  position: 'absolute',
                  height: '100%',
                  left: toPercent(start),
                  width: toPercent(minuteCount),
                  backgroundColor: tones[getWindowTone(windowIndex)].border,
                }}
              />
            ))}
          </View>
        </Row>
      ))}
      <Row gap="none" style={{ paddingLeft: DAY_LABEL_STYLE.width }}>
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="meta" color="muted" style={{ flex: 1 }}>
            {formatHour(hour)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
