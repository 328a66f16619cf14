import { memo, type ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import type { SvgPath } from './svg-path';

interface ScenePathProps
  extends SvgPath, Pick<PathProps, 'fill' | 'stroke' | 'strokeLinecap' | 'strokeLinejoin' | 'clipPath'> {
  /** In screen pixels, like `dashPattern`. */
  strokeWidth?: number;
  dashPattern?: readonly number[];
}

export const ScenePath = memo(function ScenePath({
  data,
  x,
  y,
  scale,
  strokeWidth,
  dashPattern,
  ...paintProps
}: ScenePathProps): ReactElement {
  return (
    <Path
      d={data}
      transform={[scale, 0, 0, scale, x, y]}
      strokeWidth={strokeWidth && strokeWidth / scale}
      strokeDasharray={dashPattern?.map((length) => length / scale)}
      {...paintProps}
    />
  );
});
