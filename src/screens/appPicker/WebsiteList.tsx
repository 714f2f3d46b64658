import React from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import InputField from '../../components/InputField';
import LineIcon from '../../components/LineIcon';
import PillButton from '../../components/PillButton';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import { toggleItem } from '../../utils/arrays';
import type { SelectionListProps } from './useSelectionDraft';

interface WebsiteListProps extends SelectionListProps {
    /** The address being typed. */
    address: string;
    hasError: boolean;
    onChangeAddress: (address: string) => void;
    onAdd: () => void;
}

const WebsiteList: React.FC<WebsiteListProps> = ({
    apps,
    selection: { domains },
    onChange,
    address,
    hasError,
    onChangeAddress,
    onAdd,
}) => {
    const unsupportedBrowsers = apps.filter(app => app.isUnsupportedBrowser).map(({ label }) => label);
    return (
        <>
            <InputField
                label="Website"
                placeholder="example.com"
                hint="Its subdomains are shielded too."
                error={hasError ? 'Enter an address such as example.com' : undefined}
                value={address}
                onChangeText={onChangeAddress}
                onSubmitEditing={onAdd}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <PillButton icon="add" label="Add website" onPress={onAdd} />
            <Column gap="none">
                {domains.map(domain => (
                    <Row key={domain} gap="md">
                        <LineIcon name="website" color="secondary" />
                        <Column fill>
                            <AppText variant="bodyStrong">{domain}</AppText>
                        </Column>
                        <RoundButton
                            icon="close"
                            label={`Remove ${domain}`}
                            color="secondary"
                            onPress={() => onChange({ domains: toggleItem(domains, domain) })}
                        />
                    </Row>
                ))}
            </Column>
            {unsupportedBrowsers.length > 0 && (
                <InlineNotice
                    isWarning
                    text={`Websites can't be shielded in ${unsupportedBrowsers.join(', ')}. You can shield the whole browser under Apps.`}
                />
            )}
        </>
    );
};

export default WebsiteList;
