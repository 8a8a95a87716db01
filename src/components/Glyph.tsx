import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useColours, type ColourRole } from '@/theme';

export type Icon = LucideIcon;

interface GlyphProps {
    icon: Icon;
    colour?: ColourRole;
    size?: number;
    filled?: boolean;
}

export function Glyph({ icon: Shape, colour = 'text', size = 22, filled }: GlyphProps): ReactNode {
    const value = useColours()[colour];
    return <Shape aria-hidden color={value} size={size} fill={filled ? value : 'none'} />;
}
