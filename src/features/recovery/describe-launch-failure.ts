import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  isDamageError,
  isDiskFullError,
  NewerDatabaseError,
  RestorePointError,
} from '@/data/database/storage-errors';
import { describeFailure } from '@/data/workspace/describe-failure';

export interface LaunchFailure {
  error: unknown;
  /** A screen threw after the database had opened. */
  isCrash: boolean;
}

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What the screen offers beside Retry. */
  remedy?: 'restore' | 'restoreOrStartEmpty' | 'migrate';
}

export function describeLaunchFailure({ error, isCrash }: LaunchFailure): FailureDescription {
  if (error instanceof NewerDatabaseError) {
    return {
      icon: CircleArrowUp,
      title: 'Update Mouillette',
      message:
        'Your work was saved by a newer version of the app. Nothing has been changed. Install the update to open it.',
    };
  }
  if (isDamageError(error)) {
    return {
      icon: FileX,
      title: 'Your data is damaged',
      message:
        "The file that holds your work can't be read. Whatever you choose here, that file stays on the phone.",
      remedy: 'restoreOrStartEmpty',
    };
  }
  if (error instanceof RestorePointError) {
    const reason = describeFailure(error, "Couldn't make a restore point first");
    const advice = isDiskFullError(error) ? ' Free up some space, then retry.' : '';
    return {
      icon: RotateCcwClock,
      title: 'Update on hold',
      message: `This version stores your work in a new form. ${reason}. Nothing has been changed.${advice}`,
      remedy: 'migrate',
    };
  }
  if (isDiskFullError(error)) {
    return {
      icon: HardDrive,
      title: 'Storage is full',
      message:
        "Mouillette needs a little room on this phone to open your work. Free up some space, then retry. Don't delete the app: your formulas would go with it.",
    };
  }
  if (isCrash) {
    return {
      icon: TriangleAlert,
      title: 'Something went wrong',
      message: 'Every change up to now was saved. Retry to go back to your formulas.',
      remedy: 'restore',
    };
  }
  return {
    icon: TriangleAlert,
    title: "Couldn't open your work",
    message: 'Nothing has been changed. Retry, and restart the phone if this goes on.',
    remedy: 'restoreOrStartEmpty',
  };
}
