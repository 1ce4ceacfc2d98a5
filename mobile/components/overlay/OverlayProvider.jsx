import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { OverlayContext } from '../../context/OverlayContext';
import ConfirmDialog from './ConfirmDialog';
import PaymentSpinner from './PaymentSpinner';
import Toast from './Toast';
import ToastStack from './ToastStack';

const CONFIRMATION_LAYER_ID = 'confirmation';

function createLayerActions(setLayers) {
  function setLayer(id, content) {
    setLayers((layers) => [...new Map(layers).set(id, content)]);
  }

  function removeLayer(id) {
    setLayers((layers) => layers.filter(([layerId]) => layerId !== id));
  }

  function requestConfirmation(options) {
    return new Promise((resolve) => {
      function handleAnswer(isConfirmed) {
        removeLayer(CONFIRMATION_LAYER_ID);
        resolve(isConfirmed);
      }
      setLayer(CONFIRMATION_LAYER_ID, <ConfirmDialog {...options} onAnswer={handleAnswer} />);
    });
  }

  return { setLayer, removeLayer, requestConfirmation };
}

/**
 * Draws sheets, dialogs, the banner, the toast and the payment spinner above `children`. Screen readers
 * reach only the top layer. Mount it inside every provider that the content of a sheet reads.
 *
 * @param {{children: React.ReactNode}} props
 */
export default function OverlayProvider({ children }) {
  // `[id, content]` pairs, from bottom to top.
  const [layers, setLayers] = useState([]);
  const [banner, setBanner] = useState(null);
  const [toast, setToast] = useState(null);
  const [toastAnchorY, setToastAnchorY] = useState(null);
  const [spinnerLabel, setSpinnerLabel] = useState(null);
  const toastCoveredHeight = useSharedValue(0);
  const contextValue = useMemo(
    () => ({
      ...createLayerActions(setLayers),
      showToast: (message, { tone = 'info' } = {}) => setToast({ message, tone }),
      hideToast: () => setToast(null),
      setBanner,
      setToastAnchorY,
      setSpinnerLabel,
      toastCoveredHeight,
    }),
    [toastCoveredHeight],
  );

  return (
    <OverlayContext value={contextValue}>
      <View style={styles.root}>
        <View collapsable={false} aria-hidden={layers.length > 0} style={styles.content}>
          {children}
        </View>
        {layers.map(([id, content], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < layers.length - 1}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
        <ToastStack anchorY={toastAnchorY} coveredHeight={toastCoveredHeight} isAtTop={layers.length > 0}>
          {banner}
          {toast ? <Toast toast={toast} onExpire={contextValue.hideToast} /> : null}
        </ToastStack>
        {spinnerLabel === null ? null : <PaymentSpinner label={spinnerLabel} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
