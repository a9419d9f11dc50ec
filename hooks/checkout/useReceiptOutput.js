import { renderReceipt } from '../../lib/checkout/renderReceipt';
import { getPageWidth } from '../../lib/printing/renderPrintDocument';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useStaff } from '../../providers/StaffContext';
import { useFormat } from '../useFormat';

/** Prints or shares the receipt of a settled session at this device's paper width. */
export function useReceiptOutput(session, { isCopy }) {
  const format = useFormat();
  const { chain, chainStores } = useStaff();
  const { documentService } = useServices();
  const { paperWidthMm } = usePreferences().preferences;

  function renderDocument() {
    const storeName = chainStores.find(({ id }) => id === session.storeId).name;
    return renderReceipt(format, { session, chainName: chain.name, storeName, paperWidthMm, isCopy });
  }

  return {
    printReceipt: () => documentService.printHtml(renderDocument()),
    shareReceipt: () => documentService.shareHtml({ ...renderDocument(), pageWidth: getPageWidth(paperWidthMm) }),
  };
}
