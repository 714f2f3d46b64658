import React from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import BorderedCard from '../../components/BorderedCard';
import CaptionedTitle from '../../components/CaptionedTitle';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { formatSessionSpan, STRETCH_CAUSE_TEXT, STRETCH_KIND_LABELS } from '../../constants/sessionText';
import { usePalette } from '../../context/PaletteContext';
import {
    buildProtectionTimeline,
    type Stretch,
    STRETCH_KINDS,
    type StretchKind,
} from '../../domain/guard/protectionRecord';
import type { FinishedSession } from '../../domain/sessions/session';
import { getSessionZone } from '../../domain/sessions/sleep';
import { sumIntervalMs } from '../../domain/time/interval';
import { type Instant, SECOND_MS } from '../../domain/time/units';
import { useFormatter, useZone } from '../../hooks/useTime';
import { type PaletteColor, radius, space } from '../../theme';
import { formatCount } from '../../utils/text';

const MARKER_SIZE = 8;

/** Unconfirmed time is drawn hollow. */
const KIND_COLORS: Record<StretchKind, PaletteColor | null> = {
    shielded: 'positive',
    paused: 'outline',
    unlocked: 'accent',
    unprotected: 'caution',
    unconfirmed: null,
};

interface ProtectionRecordCardProps {
    session: FinishedSession;
}

/** The timeline of the shield. The list below the bar is its text equivalent. */
const ProtectionRecordCard: React.FC<ProtectionRecordCardProps> = ({ session }) => {
    const { colors } = usePalette();
    const formatter = useFormatter();
    const zone = getSessionZone(session, useZone());
    const timeline = buildProtectionTimeline(session);
    if (timeline.length === 0) {
        return null;
    }

    const totalMs = sumIntervalMs(timeline);
    const attemptTimes = session.guardLog.filter(({ type }) => type === 'unlockPressed').map(({ at }) => at);
    const getFillStyle = ({ cause }: Stretch): StyleProp<ViewStyle> => {
        const color = KIND_COLORS[STRETCH_KINDS[cause]];
        return color ? { backgroundColor: colors[color] } : [styles.hollow, { borderColor: colors.outline }];
    };
    const getMarkerStyle = (at: Instant): ViewStyle => ({
        left: `${Math.min(1, Math.max(0, (at - session.actualStart) / totalMs)) * 100}%`,
        backgroundColor: colors.text,
    });

    return (
        <BorderedCard icon="shield" title="Protection record">
            <Column aria-hidden gap="xs">
                <View style={styles.bar}>
                    {timeline.map(stretch => (
                        <View
                            key={stretch.start}
                            style={[
                                styles.segment,
                                getFillStyle(stretch),
                                { flex: (stretch.end - stretch.start) / SECOND_MS },
                            ]}
                        />
                    ))}
                </View>
                <View style={styles.markers}>
                    {attemptTimes.map((at, index) => (
                        <View key={index} style={[styles.marker, styles.placedMarker, getMarkerStyle(at)]} />
                    ))}
                </View>
            </Column>
            <Column role="list">
                {timeline.map(stretch => (
                    <LegendItem
                        key={stretch.start}
                        swatchStyle={[styles.swatch, getFillStyle(stretch)]}
                        title={`${STRETCH_KIND_LABELS[STRETCH_KINDS[stretch.cause]]} · ${formatSessionSpan(session, stretch, zone, formatter)}`}
                        detail={STRETCH_CAUSE_TEXT[stretch.cause]}
                    />
                ))}
                {attemptTimes.length > 0 && (
                    <LegendItem
                        swatchStyle={[styles.marker, styles.legendMarker, { backgroundColor: colors.text }]}
                        title={formatCount(attemptTimes.length, 'unlock attempt')}
                        detail={attemptTimes.map(at => formatter.formatTime(at, zone(at))).join(', ')}
                    />
                )}
            </Column>
        </BorderedCard>
    );
};

interface LegendItemProps {
    swatchStyle: StyleProp<ViewStyle>;
    title: string;
    detail: string;
}

const LegendItem: React.FC<LegendItemProps> = ({ swatchStyle, title, detail }) => (
    <Row accessible role="listitem">
        <View style={swatchStyle} />
        <CaptionedTitle title={title} caption={detail} />
    </Row>
);

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 1, height: space.lg },
    segment: { minWidth: 3, borderRadius: 2 },
    hollow: { borderWidth: 1, borderStyle: 'dashed' },
    markers: { height: MARKER_SIZE, marginRight: MARKER_SIZE },
    marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.pill },
    placedMarker: { position: 'absolute' },
    legendMarker: { margin: space.xs },
    swatch: { width: space.md, height: space.md, borderRadius: radius.sm },
});

export default React.memo(ProtectionRecordCard);
