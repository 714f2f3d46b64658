import {
    appCode,
    appSources,
    findElements,
    getKotlinSource,
    listMatches,
    parseXml,
    readProjectFile,
    type XmlElement,
} from './androidProject';

/** Each permission, and the code or manifest entry that needs it. */
const PERMISSION_USES: Record<string, string> = {
    ACTIVITY_RECOGNITION: 'Manifest.permission.ACTIVITY_RECOGNITION',
    FOREGROUND_SERVICE: 'startForeground(',
    FOREGROUND_SERVICE_HEALTH: 'foregroundServiceType="health"',
    FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'foregroundServiceType="mediaPlayback"',
    NFC: 'android.hardware.nfc',
    PACKAGE_USAGE_STATS: '<UsageStatsManager>',
    POST_NOTIFICATIONS: '.notify(',
    POST_PROMOTED_NOTIFICATIONS: '.setRequestPromotedOngoing(',
    QUERY_ADVANCED_PROTECTION_MODE: '.isAdvancedProtectionEnabled',
    READ_CALENDAR: 'Calendars.CONTENT_URI',
    RECEIVE_BOOT_COMPLETED: 'android.intent.action.BOOT_COMPLETED',
    SCHEDULE_EXACT_ALARM: '.setAlarmClock(',
    USE_FULL_SCREEN_INTENT: '.setFullScreenIntent(',
    VIBRATE: '.vibrate(',
    WAKE_LOCK: '.newWakeLock(',
    WRITE_CALENDAR: '.insert(Events.CONTENT_URI',
};

const manifestText = readProjectFile('android/app/src/main/AndroidManifest.xml');
const manifest = parseXml(manifestText);
const releaseManifest = parseXml(readProjectFile('android/app/src/release/AndroidManifest.xml'));

function listNames(elements: XmlElement[]): string[] {
    return elements.flatMap(element => element.attributes['android:name'] ?? []).sort();
}

function listComponentsWith(attribute: string): string[] {
    const components = findElements(manifest, 'activity', 'activity-alias', 'service', 'receiver');
    return listNames(components.filter(({ attributes }) => (attributes[attribute] ?? 'false') !== 'false'));
}

/** Returns manifest names, such as `.guard.GuardService`. */
function listSubclasses(superclassPattern: string): string[] {
    const classPattern = new RegExp(`^class (\\w+) :\\s+${superclassPattern}\\(`, 'gm');
    return appSources
        .flatMap(({ text }) => {
            const [subpackage] = listMatches(text, /^package app\.dusklatch(.*)$/gm);
            return listMatches(text, classPattern).map(className => `${subpackage}.${className}`);
        })
        .sort();
}

function listReleasePermissions(): string[] {
    const entries = [manifest, releaseManifest].flatMap(document => findElements(document, 'uses-permission'));
    const removed = listNames(entries.filter(entry => entry.attributes['tools:node'] === 'remove'));
    return listNames(entries)
        .filter(name => !removed.includes(name))
        .map(name => name.replace('android.permission.', ''));
}

function readXmlResource(name: string): XmlElement {
    return parseXml(readProjectFile(`android/app/src/main/res/xml/${name}.xml`));
}

describe('components', () => {
    test.each([
        ['application', 'Application'],
        ['activity', '\\w*Activity'],
        ['service', '\\w*Service'],
        ['receiver', 'BroadcastReceiver'],
    ])('the <%s> entries are exactly the Kotlin classes of that kind', (tag, superclassPattern) => {
        expect(listNames(findElements(manifest, tag))).toEqual(listSubclasses(superclassPattern));
    });

    test('every foreground service declares its type', () => {
        expect(listComponentsWith('android:foregroundServiceType')).toEqual(listSubclasses('ForegroundService'));
    });

    test('only the launcher activity and the privacy page are exported', () => {
        expect(listComponentsWith('android:exported')).toEqual([
            '.MainActivity',
            '.PermissionUsageActivity',
            '.PrivacyActivity',
        ]);
    });

    test('everything between a boot and a ringing alarm runs before the first unlock', () => {
        expect(listComponentsWith('android:directBootAware')).toEqual([
            '.alarms.AlarmActivity',
            '.alarms.AlarmReceiver',
            '.alarms.AlarmService',
            '.system.WakeUpReceiver',
        ]);
    });

    test.each([
        'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.LOCKED_BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
        'android.intent.action.TIME_SET',
        'android.intent.action.TIMEZONE_CHANGED',
    ])('a receiver handles %s', action => {
        const actions = findElements(manifest, 'receiver').flatMap(receiver => findElements(receiver, 'action'));

        expect(listNames(actions)).toContain(action);
    });
});

describe('permissions', () => {
    test('a release declares only those with a known use, and so no network access', () => {
        const permissions = listReleasePermissions().filter(name => !name.startsWith('health.'));

        expect(permissions).toEqual(Object.keys(PERMISSION_USES));
    });

    test.each(Object.entries(PERMISSION_USES))('%s is used', (_permission, use) => {
        expect([appCode, manifestText].some(text => text.includes(use))).toBe(true);
    });

    test.each(listMatches(appCode, /Manifest\.permission\.(\w+)/g))('%s, requested at run time, is declared', name => {
        expect(listReleasePermissions()).toContain(name);
    });

    test('health access is read-only and limited to five types', () => {
        expect(listReleasePermissions().filter(name => name.startsWith('health.'))).toEqual([
            'health.READ_HEART_RATE_VARIABILITY',
            'health.READ_OXYGEN_SATURATION',
            'health.READ_RESPIRATORY_RATE',
            'health.READ_RESTING_HEART_RATE',
            'health.READ_SLEEP',
        ]);
    });
});

describe('package visibility', () => {
    const intentPattern = /(?:Intent|addCategory)\(\w+\.(?:ACTION|CATEGORY)_(\w+)/g;

    test.each(listMatches(getKotlinSource('PackageQueries'), intentPattern))('<queries> covers %s', constant => {
        const entries = findElements(manifest, 'queries').flatMap(query => findElements(query, 'action', 'category'));

        expect(listNames(entries).map(name => name.split('.').pop())).toContain(constant);
    });
});

describe('backup', () => {
    test('is disabled', () => {
        expect(findElements(manifest, 'application')[0]?.attributes).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    test.each(['cloud-backup', 'device-transfer'])('%s excludes both kinds of encrypted storage', section => {
        const rules = findElements(readXmlResource('data_extraction_rules'), section).flatMap(rule => rule.children);
        const domains = ['root', 'file', 'database', 'sharedpref'].flatMap(domain => [domain, `device_${domain}`]);

        expect(rules.map(({ tag, attributes }) => `${tag} ${attributes.domain} ${attributes.path}`)).toEqual(
            expect.arrayContaining(domains.map(domain => `exclude ${domain} .`)),
        );
    });
});

describe('the accessibility service', () => {
    const [configuration] = findElements(readXmlResource('guard_service'), 'accessibility-service');

    test('can be bound only by the system', () => {
        expect(findElements(manifest, 'service').map(service => service.attributes)).toContainEqual(
            expect.objectContaining({
                'android:name': '.guard.GuardService',
                'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE',
            }),
        );
    });

    test('can read every window and view id', () => {
        expect(configuration?.attributes).toMatchObject({
            'android:accessibilityFlags': 'flagReportViewIds|flagRetrieveInteractiveWindows',
            'android:canRetrieveWindowContent': 'true',
        });
    });

    test('does not claim to be an accessibility tool', () => {
        expect(configuration?.attributes['android:isAccessibilityTool']).toBe('false');
    });
});
