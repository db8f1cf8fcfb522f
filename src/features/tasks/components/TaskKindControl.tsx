import { TASK_KINDS, type TaskKind } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../shared/ui';

export function TaskKindControl(props: {
  value: TaskKind;
  onChange(kind: TaskKind): void;
}) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      options={TASK_KINDS.map(value => ({
        value,
        label: t(`tasks.kinds.${value}`),
      }))}
    />
  );
}
