import { existsSync } from 'node:fs';
import path from 'node:path';
import { PBXCopyFilesBuildPhase, PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { version } from '../../app.json';
import { NOISE_SOUNDS } from '../../src/domain/routines/routine';
import { findCaptures, IOS_DIRECTORY, listFiles, readSource } from './sourceFiles';

const SOURCE_PATTERN = /\.(swift|mm)$/;
const SCREEN_TIME_ENTITLEMENTS = {
    'com.apple.developer.family-controls': true,
    'com.apple.security.application-groups': ['$(APP_GROUP_ID)'],
};
const FOUNDATION_PACKAGING = {
    productType: 'com.apple.product-type.app-extension',
    destination: { dstSubfolderSpec: 13, dstPath: '' },
};
const EXTENSION_KIT_PACKAGING = {
    productType: 'com.apple.product-type.extensionkit-extension',
    destination: { dstSubfolderSpec: 16, dstPath: '$(EXTENSIONS_FOLDER_PATH)' },
};
const EXTENSIONS = [
    { name: 'Monitor', idSuffix: 'monitor', ...FOUNDATION_PACKAGING },
    { name: 'Shield', idSuffix: 'shield', ...FOUNDATION_PACKAGING },
    { name: 'ShieldAction', idSuffix: 'shield-action', ...FOUNDATION_PACKAGING },
    { name: 'Report', idSuffix: 'report', ...EXTENSION_KIT_PACKAGING },
    { name: 'Widget', idSuffix: 'widget', ...FOUNDATION_PACKAGING },
];

const project = XcodeProject.open(path.join(IOS_DIRECTORY, 'Dusklatch.xcodeproj/project.pbxproj')).rootObject;
const app = loadTarget('Dusklatch', 'Dusklatch');

function loadTarget(name: string, directory: string) {
    const target = project.props.targets.filter(PBXNativeTarget.is).find(({ props }) => props.name === name);
    if (!target) {
        throw new Error(`The project has no target named ${name}`);
    }
    const [sources = [], resources = []] = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()].map(phase =>
        phase.props.files
            .map(file => file.props.fileRef)
            .filter(PBXFileReference.is)
            .map(file => path.relative(IOS_DIRECTORY, file.getRealPath())),
    );
    const configuration = target.getDefaultConfiguration();
    return {
        ...target.props,
        directory,
        sources,
        resources,
        code: sources
            .map(readSource)
            .join('\n')
            .replace(/\/\/.*/g, ''),
        configurations: target.props.buildConfigurationList.props.buildConfigurations,
        info: configuration.getInfoPlist(),
        entitlements: configuration.getEntitlements(),
    };
}

function loadExtension(name: string) {
    return loadTarget(`Dusklatch${name}`, `Extensions/${name}`);
}

describe.each([app, ...EXTENSIONS.map(({ name }) => loadExtension(name))])('target $name', target => {
    it('compiles every source file in its directory', () => {
        expect(target.sources.filter(file => !file.startsWith('Shared/')).sort()).toEqual(
            listFiles(target.directory, SOURCE_PATTERN).sort(),
        );
    });

    it('compiles exactly the shared files whose declarations it uses', () => {
        const expected = listFiles('Shared', SOURCE_PATTERN).filter(file =>
            findCaptures(readSource(file), /^(?:struct|enum|func) (\w+)/gm).some(name =>
                new RegExp(`\\b${name}\\b`).test(target.code),
            ),
        );

        expect(target.sources.filter(file => file.startsWith('Shared/')).sort()).toEqual(expected.sort());
    });

    it('links DusklatchCore exactly when it imports it', () => {
        const linkedProducts = (target.packageProductDependencies ?? []).map(({ props }) => props.productName);

        expect(linkedProducts).toEqual(target.code.includes('import DusklatchCore') ? ['DusklatchCore'] : []);
    });

    it('is given the App Group identifier exactly when it reads it', () => {
        const expected = target.code.includes('"DusklatchAppGroup"') ? '$(APP_GROUP_ID)' : undefined;

        expect(target.info.DusklatchAppGroup).toBe(expected);
    });

    it('declares a privacy reason exactly when it reads the time since boot', () => {
        const manifests = target.resources.filter(file => file.endsWith('.xcprivacy')).map(readSource);

        expect(manifests.filter(text => text.includes('CategorySystemBootTime'))).toHaveLength(
            target.code.includes('CLOCK_MONOTONIC') ? 1 : 0,
        );
    });

    it('refers to no missing resource', () => {
        expect(target.resources.filter(file => !existsSync(path.join(IOS_DIRECTORY, file)))).toEqual([]);
    });

    it('inherits the team, the versions and the deployment target', () => {
        const settings = target.configurations.flatMap(({ props }) => Object.keys(props.buildSettings));

        expect(settings.filter(setting => /_(TEAM|VERSION|DEPLOYMENT_TARGET)$/.test(setting))).toEqual([]);
    });
});

describe.each(EXTENSIONS)('extension $name', ({ name, idSuffix, productType, destination }) => {
    const extension = loadExtension(name);

    it('has the product type of its extension point', () => {
        expect(extension.productType).toBe(productType);
    });

    it('is built before the app', () => {
        expect(app.dependencies.map(({ props }) => props.target?.props.name)).toContain(extension.name);
    });

    it('is embedded where the system looks for it', () => {
        const destinations = app.buildPhases
            .filter(PBXCopyFilesBuildPhase.is)
            .filter(({ props }) => props.files.some(file => file.props.fileRef === extension.productReference))
            .map(({ props }) => ({ dstSubfolderSpec: props.dstSubfolderSpec, dstPath: props.dstPath }));

        expect(destinations).toEqual([destination]);
    });

    it("extends the app's bundle identifier in every configuration", () => {
        const identifiers = extension.configurations.map(({ props }) => props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER);

        expect(new Set(identifiers)).toEqual(new Set([`$(APP_BUNDLE_ID).${idSuffix}`]));
    });
});

describe('extension declarations', () => {
    it.each([
        ['Monitor', 'com.apple.deviceactivity.monitor-extension', 'DeviceActivityMonitor'],
        ['Shield', 'com.apple.ManagedSettingsUI.shield-configuration-service', 'ShieldConfigurationDataSource'],
        ['ShieldAction', 'com.apple.ManagedSettings.shield-action-service', 'ShieldActionDelegate'],
    ])('%s serves %s with its subclass of %s', (name, extensionPoint, superclass) => {
        const { info, code } = loadExtension(name);
        const [className] = findCaptures(code, new RegExp(`class (\\w+): ${superclass} `, 'g'));

        expect(info.NSExtension).toEqual({
            NSExtensionPointIdentifier: extensionPoint,
            NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}`,
        });
    });

    it('declares the report through ExtensionKit only', () => {
        const { info } = loadExtension('Report');

        expect(info.EXAppExtensionAttributes).toEqual({
            EXExtensionPointIdentifier: 'com.apple.deviceactivityui.report-extension',
        });
        expect(info.NSExtension).toBeUndefined();
    });

    it('declares the widget with no principal class', () => {
        expect(loadExtension('Widget').info.NSExtension).toEqual({
            NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
        });
    });

    it.each(['Monitor', 'Shield', 'ShieldAction', 'Report'])('entitles %s to Screen Time and the App Group', name => {
        expect(loadExtension(name).entitlements).toEqual(SCREEN_TIME_ENTITLEMENTS);
    });

    it.each(['Shield', 'Widget'])('bundles the mark with %s', name => {
        expect(loadExtension(name).resources).toContain('Shared/Mark.xcassets');
    });
});

describe('the app', () => {
    it('has exactly the entitlements of its features', () => {
        expect(app.entitlements).toEqual({
            ...SCREEN_TIME_ENTITLEMENTS,
            'com.apple.developer.healthkit': true,
            'com.apple.developer.nfc.readersession.formats': ['TAG'],
            'com.apple.developer.usernotifications.time-sensitive': true,
        });
    });

    it.each([
        'NFCReaderUsageDescription',
        'NSAlarmKitUsageDescription',
        'NSCalendarsWriteOnlyAccessUsageDescription',
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        'NSMotionUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ])('has a sentence for %s', key => {
        expect(app.info[key]).toMatch(/^Dusklatch .+\.$/);
    });

    it('runs in the background for audio only', () => {
        expect(app.info.UIBackgroundModes).toEqual(['audio']);
    });

    it('supports Live Activities', () => {
        expect(app.info.NSSupportsLiveActivities).toBe(true);
    });

    it.each(NOISE_SOUNDS.filter(sound => sound !== 'none'))('bundles the %s sound', sound => {
        expect(app.resources).toContain(`../src/assets/sounds/noise_${sound}.wav`);
    });

    it.each(app.configurations)('links AlarmKit weakly in $props.name, to launch before iOS 26', ({ props }) => {
        expect(String(props.buildSettings.OTHER_LDFLAGS)).toContain('-weak_framework,AlarmKit');
    });
});

describe.each(project.props.buildConfigurationList.props.buildConfigurations)('$props.name', configuration => {
    it('supports iOS 17', () => {
        expect(configuration.props.buildSettings.IPHONEOS_DEPLOYMENT_TARGET).toBe('17.0');
    });

    it('has the version of app.json', () => {
        expect(configuration.getBaseConfigurationSettings().MARKETING_VERSION).toBe(version);
    });

    it('has an App Group identifier short enough to prefix a semaphore name', () => {
        const { APP_BUNDLE_ID = '', APP_GROUP_ID = '' } = configuration.getBaseConfigurationSettings();

        expect(APP_GROUP_ID.replace('$(APP_BUNDLE_ID)', APP_BUNDLE_ID)).toMatch(/^group\.[\w.-]{1,22}$/);
    });
});
