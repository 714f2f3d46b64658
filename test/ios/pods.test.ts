import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findCaptures, IOS_DIRECTORY, readSource } from './sourceFiles';

interface AutolinkingConfig {
    dependencies: Record<string, { platforms: { ios: { podspecPath: string } | null } }>;
}

/** `use_react_native!` declares these. */
const REACT_NATIVE_POD_PATTERN = /^(React-|ReactCommon$|RCT)/;

/** RNNotifee depends on these only under Podfile variables that the app does not set. */
const OPTIONAL_PODS = ['NotifeeCore', 'RNNotifeeCore'];

function listAutolinkedPodspecs(): string[] {
    const json = execFileSync('npx', ['react-native', 'config', '--platform', 'ios'], {
        cwd: path.dirname(IOS_DIRECTORY),
        encoding: 'utf8',
    });
    const { dependencies }: AutolinkingConfig = JSON.parse(json);
    return Object.values(dependencies).flatMap(({ platforms }) => platforms.ios?.podspecPath ?? []);
}

it('declares every pod that an autolinked pod depends on', () => {
    const podspecs = listAutolinkedPodspecs();
    const declaredPods = [
        ...podspecs.map(podspec => path.basename(podspec, '.podspec')),
        ...findCaptures(readSource('Podfile'), /^ *pod '([\w-]+)'/gm),
    ];

    const requiredPods = podspecs
        .flatMap(podspec => findCaptures(readFileSync(podspec, 'utf8'), /\.dependency ['"]([\w-]+)/g))
        .filter(pod => !REACT_NATIVE_POD_PATTERN.test(pod) && !OPTIONAL_PODS.includes(pod));

    expect(requiredPods).not.toEqual([]);
    expect(requiredPods.filter(pod => !declaredPods.includes(pod))).toEqual([]);
});
