import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { filtersCleared, selectFilters, selectScope } from "../../../redux/slices/settingsSlice";

const TYPING_PAUSE_MS = 200;

/** What People shows: the saved scope and filters, and the search once typing pauses. */
export const usePeopleView = () => {
  const dispatch = useDispatch();
  const scope = useSelector(selectScope);
  const filters = useSelector(selectFilters);
  const [searchText, setSearchText] = useState("");
  const [search, setSearch] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), searchText ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [searchText]);

  return {
    view: useMemo(() => ({ scope, filters, search }), [scope, filters, search]),
    isNarrowed: Boolean(search) || Object.values(filters).includes(true),
    searchText,
    setSearchText,
    widen: () => {
      setSearchText("");
      dispatch(filtersCleared());
    },
  };
};
