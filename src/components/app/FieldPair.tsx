import type { ReactNode } from 'react';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Row } from '../ui';

/** Two number fields side by side, or stacked where large text would cut their labels short. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}) {
  const { hasLargeText } = useWindowLayout();
  return hasLargeText ? (
    <>
      <Row>{first}</Row>
      <Row>{second}</Row>
    </>
  ) : (
    <Row align="flex-start">
      {first}
      {second}
    </Row>
  );
}
