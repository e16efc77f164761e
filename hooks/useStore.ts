import { useDispatch, useSelector } from "react-redux";
import type { AppStore, StoreState } from "../store";

export const useAppSelector = useSelector.withTypes<StoreState>();
export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
