/** A reference stays in the language of its publication, so it is not a message. */
export interface Citation {
  reference: string;
  url: string;
}

export const CITATIONS = {
  categoryLimits: {
    reference:
      'Merck Manual, Professional Version. “Diagnostic Criteria for Diabetes Mellitus and Prediabetes.”',
    url: 'https://www.merckmanuals.com/professional/multimedia/table/diagnostic-criteria-for-diabetes-mellitus-and-prediabetes',
  },
  lowLimit: {
    reference: 'American Diabetes Association. “Low Blood Glucose.”',
    url: 'https://diabetes.org/living-with-diabetes/treatment-care/hypoglycemia',
  },
  a1cFormula: {
    reference:
      'Nathan DM et al. “Translating the A1C Assay Into Estimated Average Glucose Values.” Diabetes Care, August 2008.',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2742903',
  },
  a1cUnitConversion: {
    reference: 'NGSP. The master equation for NGSP and IFCC results.',
    url: 'https://www.ngsp.org/ifcc.asp',
  },
} satisfies Record<string, Citation>;
