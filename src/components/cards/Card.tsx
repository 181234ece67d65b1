import { View, type ViewProps } from 'react-native';

export const CARD_EDGE_CLASS = 'border-card border-b-edge border-b-accent';

interface CardProps extends ViewProps {
  isSummary?: boolean;
}

export function Card({ isSummary = false, className = '', ...props }: CardProps) {
  const radiusClass = isSummary ? 'rounded-summary' : 'rounded-card';
  return (
    <View
      {...props}
      className={`border-border bg-surface ${CARD_EDGE_CLASS} ${radiusClass} ${className}`}
    />
  );
}
