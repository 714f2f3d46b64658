import React, { useState } from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import InputField from '../../components/InputField';
import LineIcon from '../../components/LineIcon';
import PillButton from '../../components/PillButton';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import { parseWebsiteHost } from '../../domain/guard/website';
import { toggleItem } from '../../utils/arrays';
import type { SelectionListProps } from './useSelectionDraft';

const WebsiteList: React.FC<SelectionListProps> = ({ apps, selection: { domains }, onChange }) => {
    const [address, setAddress] = useState('');
    const [error, setError] = useState<string>();
    const unsupportedBrowsers = apps.filter(app => app.isUnsupportedBrowser).map(({ label }) => label);

    const addWebsite = (): void => {
        const host = parseWebsiteHost(address);
        setError(host === null ? 'Enter an address such as example.com' : undefined);
        if (host !== null) {
            onChange({ domains: [...new Set([...domains, host])] });
            setAddress('');
        }
    };

    return (
        <>
            <InputField
                label="Website"
                placeholder="example.com"
                hint="Its subdomains are shielded too."
                error={error}
                value={address}
                onChangeText={setAddress}
                onSubmitEditing={addWebsite}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <PillButton icon="add" label="Add website" onPress={addWebsite} />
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
