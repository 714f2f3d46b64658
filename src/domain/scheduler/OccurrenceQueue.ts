import { compareOccurrences, type Occurrence } from '../routines/occurrences';
import type { SessionRules } from '../routines/routine';
import type { SessionEnd } from '../sessions/timing';
import { requiresTag } from '../tags/tagRules';
import type { Instant } from '../time/units';

/**
 * Decides the order in which overlapping occurrences run. Catching up and the guard plan both use it, so what the
 * guard enforces is what History records.
 */
export class OccurrenceQueue {
    private readonly waiting: Occurrence[];

    /** `occurrences` must be sorted with `compareOccurrences`. */
    constructor(occurrences: readonly Occurrence[]) {
        this.waiting = [...occurrences];
    }

    /** Removes and returns the next occurrence to run after `freeAt`, if it becomes live by `until`. */
    takeNext(freeAt: Instant, until: Instant): Occurrence | null {
        while (this.waiting[0] && this.waiting[0].end <= freeAt) {
            this.waiting.shift();
        }
        let next: Occurrence | null = null;
        for (const candidate of this.waiting) {
            if (candidate.windDownStart > (next ? Math.max(freeAt, next.windDownStart) : until)) {
                break;
            }
            if ((next === null || candidate.start < next.start) && this.canRun(candidate, freeAt)) {
                next = candidate;
            }
        }
        return next === null || freeAt > until ? null : this.takeByKey(next.key);
    }

    takeByKey(key: string): Occurrence | null {
        const index = this.waiting.findIndex(occurrence => occurrence.key === key);
        return index < 0 ? null : (this.waiting.splice(index, 1)[0] ?? null);
    }

    restoreOccurrence(occurrence: Occurrence): void {
        this.waiting.push(occurrence);
        this.waiting.sort(compareOccurrences);
    }

    /** Cuts `ownEnd` short when a schedule that needs a tag to stop comes due during a session that needs none. */
    applyPreemption(rules: SessionRules, from: Instant, ownEnd: SessionEnd): SessionEnd {
        let end = ownEnd;
        for (const other of requiresTag(rules, 'stop') ? [] : this.waiting) {
            if (other.windDownStart >= end.at) {
                break;
            }
            if (other.end > from && Math.max(from, other.start) < end.at && requiresTag(other.routine, 'stop')) {
                end = { at: Math.max(from, other.start), reason: 'preempted' };
            }
        }
        return end;
    }

    private canRun({ routine, start, end }: Occurrence, freeAt: Instant): boolean {
        return this.applyPreemption(routine, freeAt, { at: end, reason: 'elapsed' }).at > Math.max(start, freeAt);
    }
}
