export interface Measure {
  name: string;
  correctCount: number;
  totalCount: number;
}
