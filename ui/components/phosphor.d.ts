import 'react-native-svg';

// Per-icon imports resolve to Phosphor's TypeScript source, which passes `className` to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
