import { EventEmitter } from 'expo';
import type { AudioStatus } from 'expo-audio';

type Status = Partial<AudioStatus>;

const players = new Set<FakeAudioPlayer>();
let nextPlayerId = 1;

export class FakeAudioPlayer extends EventEmitter<{ playbackStatusUpdate: (status: Status) => void }> {
  readonly id = String(nextPlayerId++);
  readonly source: string | null;
  status: Status = { id: this.id, playing: false, currentTime: 0, duration: 0 };

  constructor(source: string | null) {
    super();
    this.source = source;
    players.add(this);
  }

  play(): void {
    this.emitStatus({ playing: true, currentTime: 1, duration: 20 });
  }

  pause(): void {
    this.emitStatus({ playing: false });
  }

  release(): void {
    players.delete(this);
  }

  emitStatus(changes: Status): void {
    this.status = { ...this.status, ...changes };
    this.emit('playbackStatusUpdate', this.status);
  }
}

export const listAudiblePlayers = () => [...players].filter(({ status }) => status.playing);
