import React from 'react';

interface SectionProps {
    title: string;
    /** A short summary of the present state. */
    status?: string;
    children: React.ReactNode;
}

const Section: React.FC<SectionProps> = ({ title, status, children }) => (
    <section className="panel-section">
        <header>
            <h3>{title}</h3>
            {status && <span>{status}</span>}
        </header>
        {children}
    </section>
);

export default Section;
