import { MAX_EXPORT_ROW_COUNT } from '../../domain/reports/reportTypes.js';
import { useReportExport } from '../../hooks/reports/useReportExport';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ExportSheet({ input, subtitle, onClose }) {
  const { t, formatCount } = useFormat();
  const { showSuccess } = useFeedback();
  const exportReport = useReportExport();

  async function handleExport() {
    await exportReport(input);
    onClose();
    showSuccess(t('reports.export.done'));
  }

  return (
    <Sheet
      title={t('reports.export.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button flex={1} icon="download" label={t('reports.export.action')} onPress={handleExport} />}
    >
      <Text color="muted">{t('reports.export.hint', { limit: formatCount(MAX_EXPORT_ROW_COUNT) })}</Text>
      {input.searchText ? <Text>{t('reports.export.searchHint', { searchText: input.searchText })}</Text> : null}
    </Sheet>
  );
}
