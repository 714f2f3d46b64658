import type { LiveActivity } from '../device/LiveActivity';
import type { Spec } from './specs/NativeLiveActivity';

export function createLiveActivity(nativeActivity: Spec): LiveActivity {
    return {
        start: content => nativeActivity.startActivity(JSON.stringify(content)),
        update: content => nativeActivity.updateActivity(JSON.stringify(content)),
        end: () => nativeActivity.endActivity(),
    };
}
