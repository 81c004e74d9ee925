import { startOfDay } from 'date-fns/startOfDay';
import type { UnlockRequest } from '../types/unlockRequest';

export interface DaySection {
  key: string;
  dayStartMs: number;
  data: UnlockRequest[];
}

/** Groups `requests`, which must be sorted by `createdAt`, by calendar day in the phone's time zone. */
export function groupRequestsByDay(requests: UnlockRequest[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const request of requests) {
    const dayStartMs = startOfDay(request.createdAt).getTime();
    const lastSection = sections.at(-1);
    if (lastSection?.dayStartMs === dayStartMs) {
      lastSection.data.push(request);
    } else {
      sections.push({ key: String(dayStartMs), dayStartMs, data: [request] });
    }
  }
  return sections;
}
