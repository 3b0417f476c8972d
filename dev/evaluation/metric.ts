export interface Metric {
  name: string;
  correctCount: number;
  totalCount: number;
}
