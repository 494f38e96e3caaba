import type { ReactElement } from 'react';
import { Image } from 'react-native';

const tile = require('../../../../assets/splash.png');

export function Logo({ size = 56 }: { size?: number }): ReactElement {
  return <Image aria-hidden source={tile} style={{ width: size, height: size }} />;
}
