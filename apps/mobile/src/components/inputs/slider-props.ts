/** A slider from 0 to `maxValue`. */
export type SliderProps = {
  label: string;
  value: number;
  maxValue: number;
  step: number;
  disabled?: boolean;
  /** Called for each step of a gesture. */
  onChange: (value: number) => void;
  /** Called once, when the gesture ends. */
  onRelease: (value: number) => void;
};
