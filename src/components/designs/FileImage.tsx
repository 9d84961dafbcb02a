import { useCallback } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';

/** Fits an image of the app's data directory into its parent, which carries the label. */
export function FileImage({ path }: { path: string }) {
  const { files } = useServices();
  const { value: uri } = useAsyncResult(
    useCallback(() => files.getUri(path), [files, path]),
  );
  return uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      style={styles.image}
    />
  ) : null;
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
