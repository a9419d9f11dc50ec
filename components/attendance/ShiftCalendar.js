import { isMissingPunch } from '../../domain/attendance/shifts.js';
import { getMonth } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { radius, spacing } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Calendar } from '../ui/Calendar';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MARK_TONES = { worked: 'accent', missed: 'warning', leave: 'held' };
const DOT_STYLE = { width: spacing.xs, height: spacing.xs, borderRadius: radius.pill };

/** A month with a dot on each date that was worked, misses a punch or is leave. `leaveDates` may be omitted. */
export function ShiftCalendar({ month, shifts, leaveDates, selectedDate, onSelectDate, onChangeMonth }) {
  const { t } = useFormat();
  const colors = useColors();
  const datesByMark = {
    worked: shifts.filter((shift) => !isMissingPunch(shift)).map((shift) => shift.date),
    missed: shifts.filter(isMissingPunch).map((shift) => shift.date),
    ...(leaveDates && { leave: leaveDates }),
  };
  const getDotColor = (mark) => colors.tones[MARK_TONES[mark]].border;

  const markedDates = selectedDate ? { [selectedDate]: { selected: true, dots: [] } } : {};
  for (const [mark, dates] of Object.entries(datesByMark)) {
    for (const date of new Set(dates)) {
      markedDates[date] ??= { dots: [] };
      markedDates[date].dots.push({ key: mark, color: getDotColor(mark), selectedDotColor: colors.onAccent });
    }
  }

  return (
    <Card style={{ paddingTop: 0 }}>
      <Calendar
        current={`${month}-01`}
        hideExtraDays
        markingType="multi-dot"
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        onMonthChange={({ dateString }) => onChangeMonth(getMonth(dateString))}
      />
      <Row gap="md" justify="center" wrap>
        {Object.keys(datesByMark).map((mark) => (
          <Row key={mark} gap="xxs">
            <Column style={[DOT_STYLE, { backgroundColor: getDotColor(mark) }]} />
            <Text variant="meta" color="muted">
              {t(`attendance.marks.${mark}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
