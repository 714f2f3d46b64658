import { codegenNativeComponent, type HostComponent, type ViewProps } from 'react-native';

/** Hosts the system's screen-time report, whose figures the app itself cannot read. */
export interface NativeProps extends ViewProps {
    /** `today`, `week` or `month`. */
    interval: string;
    /** `dark` or `light`. */
    colorScheme: string;
}

export default codegenNativeComponent<NativeProps>('DusklatchActivityReportView', {
    excludedPlatforms: ['android'],
}) as HostComponent<NativeProps>;
