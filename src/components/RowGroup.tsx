import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A card with a divider between its children. A virtualised list uses `RowGroupItem`. */
export function RowGroup({ children, style, testID }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} style={style} testID={testID}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
