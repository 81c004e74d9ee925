import type { ReactNode } from 'react';

interface ScreenLayoutProps {
  tone?: 'locked' | 'unlocked';
  figure: ReactNode;
  title: ReactNode;
  detail: string;
  children?: ReactNode;
}

export function ScreenLayout(props: ScreenLayoutProps) {
  return (
    <div className="computer-screen" data-tone={props.tone}>
      {props.figure}
      <div>
        <h3>{props.title}</h3>
        <p>{props.detail}</p>
        {props.children}
      </div>
    </div>
  );
}
