import React, { useState } from 'react';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import FoldingSection from '../../components/FoldingSection';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import { describeRowProblem, formatTotal, formatTotalOf } from '../../constants/transferText';
import type { SkippedRow } from '../../domain/transfer/problems';

const PAGE_SIZE = 10;

interface SkippedRowsSectionProps {
    rows: SkippedRow[];
}

/** Paged, because every row of a long file can be skipped. */
const SkippedRowsSection: React.FC<SkippedRowsSectionProps> = ({ rows }) => {
    const [startIndex, setStartIndex] = useState(0);
    const endIndex = Math.min(startIndex + PAGE_SIZE, rows.length);
    if (rows.length === 0) {
        return null;
    }
    return (
        <FoldingSection
            icon="skip"
            title={formatTotalOf(rows.length, 'skipped row')}
            summary="By line, with the reason"
            startsOpen>
            {rows.length > PAGE_SIZE && (
                <Row spread>
                    <RoundButton
                        icon="back"
                        label="Previous skipped rows"
                        disabled={startIndex === 0}
                        onPress={() => setStartIndex(startIndex - PAGE_SIZE)}
                    />
                    <AppText variant="captionStrong" color="secondary" centered>
                        {formatTotal(startIndex + 1)}–{formatTotal(endIndex)} of {formatTotal(rows.length)}
                    </AppText>
                    <RoundButton
                        icon="forward"
                        label="Next skipped rows"
                        disabled={endIndex === rows.length}
                        onPress={() => setStartIndex(endIndex)}
                    />
                </Row>
            )}
            {rows.slice(startIndex, endIndex).map(row => (
                <Column key={row.line} accessible gap="none">
                    <AppText variant="captionStrong" color="secondary">
                        Line {formatTotal(row.line)}
                    </AppText>
                    <AppText>{describeRowProblem(row)}</AppText>
                </Column>
            ))}
        </FoldingSection>
    );
};

export default SkippedRowsSection;
