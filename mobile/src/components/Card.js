import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Card({ className, ...props }) {
  return (
    <View
      className={twMerge('overflow-hidden rounded-2xl border border-border bg-surface', className)}
      {...props}
    />
  );
}

/** A card with a hairline between its children. */
export function CardList({ children, ...props }) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
