'use dom';

import { IS_DOM, useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useEffect, useEffectEvent, useRef, type Ref } from 'react';

import { regularFontFile } from '@/ui/font-files';

import type { FromSurface, ToSurface } from './protocol';
import { TextEditor } from './text-editor';

export interface SurfaceHandle extends DOMImperativeFactory {
  /** Takes a `ToSurface` as JSON. */
  receive: (...args: unknown[]) => void;
}

interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  send: (message: FromSurface) => Promise<void>;
  dom?: DOMProps;
}

/** The text is never a prop: on a phone every render would send all of it again. */
export default function Surface({ ref, send }: SurfaceProps) {
  useFonts(regularFontFile);
  const parent = useRef<HTMLDivElement>(null);
  const editor = useRef<TextEditor>(null);
  const tell = useEffectEvent((message: FromSurface) => void send(message));
  useDOMImperativeHandle(
    ref,
    () => ({ receive: (json) => editor.current?.receive(JSON.parse(String(json)) as ToSurface) }),
    [],
  );
  useEffect(() => {
    const created = new TextEditor(parent.current!, (message) => tell(message));
    editor.current = created;
    tell({ type: 'ready' });
    return () => created.view.destroy();
  }, []);
  return (
    <div
      ref={parent}
      style={{ position: IS_DOM ? 'fixed' : 'absolute', top: 0, right: 0, bottom: 0, left: 0 }}
    />
  );
}
