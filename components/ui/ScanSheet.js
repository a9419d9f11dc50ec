import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { radius, sizes } from '../../lib/design/tokens';
import { Banner } from './Banner';
import { Button } from './Button';
import { Field } from './Field';
import { Input } from './Input';
import { Sheet } from './Sheet';

const BARCODE_SETTINGS = { barcodeTypes: ['qr', 'code128', 'code39', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'] };
const CAMERA_FRAME_STYLE = { height: sizes.scanner, borderRadius: radius.card, overflow: 'hidden' };
// The counter's computer has a USB scanner, which types into the field.
const HAS_CAMERA = Platform.OS !== 'web';

/** Reads a code by camera or keyboard. It closes once `onCode(code)` succeeds, and shows its error otherwise. */
export function ScanSheet({ title, label, onCode, onClose }) {
  const { t, formatError } = useFormat();
  const [permission] = useCameraPermissions({ get: HAS_CAMERA, request: HAS_CAMERA });
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const lastScannedRef = useRef(null);
  const isDenied = HAS_CAMERA && permission?.status === 'denied';

  const [submitCode, isChecking] = useAction(async (code) => {
    try {
      await onCode(code.trim());
      onClose();
    } catch (error) {
      setErrorMessage(formatError(error));
    }
  });

  // The camera reports the same code on every frame.
  function handleScan({ data }) {
    if (data === lastScannedRef.current) return;
    lastScannedRef.current = data;
    submitCode(data);
  }

  function handleSubmit() {
    if (text.trim()) submitCode(text);
    else setErrorMessage(t('errors.REQUIRED'));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button flex={1} label={t('common.useCode')} isLoading={isChecking} onPress={handleSubmit} />}
    >
      {HAS_CAMERA && permission?.granted && (
        <View style={CAMERA_FRAME_STYLE}>
          <CameraView style={{ flex: 1 }} barcodeScannerSettings={BARCODE_SETTINGS} onBarcodeScanned={handleScan} />
        </View>
      )}
      {isDenied && <Banner icon="camera-off" message={t('states.cameraDenied')} />}
      <Field label={label} error={errorMessage}>
        <Input
          key={String(isDenied)}
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          isInvalid={Boolean(errorMessage)}
          autoFocus={isDenied || !HAS_CAMERA}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={300}
        />
      </Field>
    </Sheet>
  );
}
