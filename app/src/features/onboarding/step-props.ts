export interface StepProps {
  stepLabel: string;
  onDone(): void;
}
