import { createMotion } from '../../src/native/motion';
import type { Spec } from '../../src/native/specs/NativeMotion';
import { createModuleStub } from './support';

const INTERVALS = [
    { start: 0, end: 10 },
    { start: 20, end: 30 },
];

describe('createMotion', () => {
    it.each([
        [2, 3, 5],
        [0, 0, 0],
        [null, 3, 3],
        [null, null, null],
    ])('totals the interval counts %s and %s as %s', async (first, second, expectedTotal) => {
        const countMovements = jest.fn().mockResolvedValueOnce(first).mockResolvedValueOnce(second);
        const motion = createMotion(createModuleStub<Spec>({ countMovements }));

        expect(await motion.countMovements(INTERVALS)).toBe(expectedTotal);
    });

    it('counts only after the recording has stopped', async () => {
        let isRecording = true;
        const nativeMotion = createModuleStub<Spec>({
            stopRecording: () => Promise.resolve().then(() => (isRecording = false)),
            countMovements: async () => (isRecording ? 0 : 1),
        });

        expect(await createMotion(nativeMotion).stop(INTERVALS)).toBe(2);
    });
});
