import { AboutScreen } from '../screens/about/AboutScreen.js';
import { MarkSketchScreen } from '../screens/marks/MarkSketchScreen.js';
import { ReportPreviewScreen } from '../screens/report/ReportPreviewScreen.js';
import { ReportScreen } from '../screens/report/ReportScreen.js';
import { SignatureScreen } from '../screens/report/SignatureScreen.js';
import { CalculationSheetsScreen } from '../screens/sheets/CalculationSheetsScreen.js';
import { SurveyEntryScreen } from '../screens/surveyEntry/SurveyEntryScreen.js';
import { SurveysScreen } from '../screens/surveys/SurveysScreen.js';
import { CurvesScreen } from '../screens/table/CurvesScreen.js';
import { HydrostaticTableScreen } from '../screens/table/HydrostaticTableScreen.js';
import { TableImportScreen } from '../screens/tableReview/TableImportScreen.js';
import { TablePhotographScreen } from '../screens/tableReview/TablePhotographScreen.js';
import { TankListScreen } from '../screens/tanks/TankListScreen.js';
import { TankSoundingsScreen } from '../screens/tanks/TankSoundingsScreen.js';
import { TankTableScreen } from '../screens/tanks/TankTableScreen.js';
import { VesselEditorScreen } from '../screens/vesselEditor/VesselEditorScreen.js';
import { RevisionsScreen } from '../screens/vesselSearch/RevisionsScreen.js';
import { VesselSearchScreen } from '../screens/vesselSearch/VesselSearchScreen.js';
import { withSurvey, withVesselForm } from './screenWrappers.js';

/** `getId` keeps the screens of two records apart in the stack. */
function defineSurveyRoute(subpath, component) {
  return {
    path: `surveys/:surveyId${subpath}`,
    component: withSurvey(component),
    getId: ({ params }) => params.surveyId,
  };
}

function defineVesselRoute(subpath, component) {
  return {
    path: `vessels/:vesselId${subpath}`,
    component: withVesselForm(component),
    getId: ({ params }) => params.vesselId,
  };
}

export const ROUTES = {
  Surveys: { path: '', component: SurveysScreen },
  About: { path: 'about', component: AboutScreen },
  VesselSearch: { path: 'vessels', component: VesselSearchScreen },
  Revisions: { path: 'revisions/:imo', component: RevisionsScreen },
  VesselEditor: defineVesselRoute('', VesselEditorScreen),
  MarkSketch: defineVesselRoute('/marks', MarkSketchScreen),
  HydrostaticTable: defineVesselRoute('/table', HydrostaticTableScreen),
  TableImport: defineVesselRoute('/table/import', TableImportScreen),
  TablePhotograph: defineVesselRoute('/table/photograph', TablePhotographScreen),
  Curves: defineVesselRoute('/table/curves', CurvesScreen),
  TankList: defineVesselRoute('/tanks', TankListScreen),
  TankTable: defineVesselRoute('/tanks/:tankId', TankTableScreen),
  SurveyEntry: defineSurveyRoute('', SurveyEntryScreen),
  TankSoundings: defineSurveyRoute('/tanks/:phase/:kind', TankSoundingsScreen),
  CalculationSheets: defineSurveyRoute('/sheets', CalculationSheetsScreen),
  Report: defineSurveyRoute('/report', ReportScreen),
  ReportPreview: defineSurveyRoute('/report/preview', ReportPreviewScreen),
  Signature: defineSurveyRoute('/report/signature/:party', SignatureScreen),
};
