import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/services';
import type { ImportPlan } from '../../domain/import/importPlan';
import type { ClassifiedTable } from '../../domain/import/layout/tableLayouts';
import {
  UnansweredQuestionError,
  type Answers,
  type Question,
} from '../../domain/import/questions';
import type { PickedFile } from '../../services/fileExchange';
import { planImport } from '../../services/import/planImport';
import { readTables } from '../../services/import/readTables';

type PlanResult = { plan: ImportPlan } | { question: Question } | { error: unknown };

/** Reads the file once, and plans again after each answer. Returns undefined while it works. */
export function useImportPlan(file: PickedFile, answers: Answers): PlanResult | undefined {
  const services = useServices();
  const tablesRef = useRef<Promise<ClassifiedTable[]>>(undefined);
  const [state, setState] = useState<{ answers: Answers; result: PlanResult }>();

  useEffect(() => {
    const getResult = async (): Promise<PlanResult> => {
      try {
        tablesRef.current ??= readTables(file);
        return { plan: await planImport(await tablesRef.current, answers, services) };
      } catch (error) {
        if (error instanceof UnansweredQuestionError) return { question: error.question };
        services.adapters.reportError('import.planImport', error);
        return { error };
      }
    };
    void getResult().then((result) => setState({ answers, result }));
  }, [file, answers, services]);

  return state?.answers === answers ? state.result : undefined;
}
