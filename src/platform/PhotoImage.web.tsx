import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { knownPhotoAddress, photoAddress } from './photoAddresses.web';
import type { PhotoImageProps } from './PhotoImageProps';

/** A plain `img`, because react-native-web's Image shows nothing in its first frame. */
export function PhotoImage({
  fileName,
  style,
  fit = 'contain',
  shadow,
  onLoad,
  onMissing,
}: PhotoImageProps): ReactElement {
  const [found, setFound] = useState<{ fileName: string; address: string }>();
  const address = knownPhotoAddress(fileName) ?? (found?.fileName === fileName ? found.address : undefined);
  const reportMissing = useEffectEvent(() => onMissing?.());

  useLayoutEffect(() => {
    if (address) return;
    let wanted = true;
    void photoAddress(fileName).then(made => {
      if (!wanted) return;
      if (made) setFound({ fileName, address: made });
      else reportMissing();
    });
    return () => {
      wanted = false;
    };
  }, [fileName, address]);

  const filter = shadow && `drop-shadow(0 ${shadow.offsetY}px ${shadow.blur}px ${shadow.colour})`;
  return (
    <View style={style} aria-busy={!address}>
      {address && (
        <img
          key={address}
          src={address}
          alt=""
          draggable={false}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit, filter }}
          onLoad={() => onLoad?.()}
          onError={() => onMissing?.()}
        />
      )}
    </View>
  );
}
