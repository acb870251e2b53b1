import { render, screen } from '@testing-library/react-native';
import { LinearGradient, TextPath } from 'react-native-svg';

import { GraphicView } from '@/components/artwork/graphic-view';
import type { Graphic } from '@/lib/artwork/graphic';
import { createScene } from '@/lib/artwork/scene/scene';
import { createStamp } from '@/lib/artwork/stamp/stamp';

const place = { id: 'angkor-wat', kind: 'tower-temple', backdrop: 'forest' } as const;

function renderTwice(graphic: Graphic) {
  render(
    <>
      <GraphicView graphic={graphic} style={null} />
      <GraphicView graphic={graphic} style={null} />
    </>,
  );
}

describe('GraphicView', () => {
  it('gives each instance its own gradient ids', () => {
    const scene = createScene({ place, hue: 158 }, 'light');
    renderTwice(scene);

    const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
    expect(new Set(ids).size).toBe(scene.paths.filter(({ gradient }) => gradient).length * 2);
  });

  it('gives each instance its own baseline ids', () => {
    const stamp = createStamp(
      { place, collectionId: 'khmer-empire', hue: 158, title: 'Angkor Wat', dateLabel: '2025' },
      'light',
    );
    renderTwice(stamp);

    const references = screen.UNSAFE_getAllByType(TextPath).map(({ props }) => props.href);
    expect(new Set(references).size).toBe(stamp.texts.length * 2);
  });
});
