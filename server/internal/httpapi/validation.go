package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"ambitus/server/internal/api"
)

const maxBodyBytes = 16 * 1024

var (
	errBodyTooLarge = newResponseError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge,
		fmt.Sprintf("body exceeds the limit of %d bytes", maxBodyBytes))
	errBodyTimeout = newResponseError(http.StatusRequestTimeout, api.ErrorCodeRequestTimeout, "body did not arrive in time")
	errInvalidJSON = newInvalidRequest("", "body must be one JSON object in UTF-8")
)

// kin-openapi's own date-time check accepts dates such as February 31.
var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime)),
}

var parameterOptions = &openapi3filter.Options{SkipSettingDefaults: true, SchemaValidationOptions: schemaOptions}

type route struct {
	method  string
	pattern string
}

// operationTable maps Gin's routes to the operations from which they were generated.
type operationTable map[route]*openapi3.Operation

func loadOperations() (operationTable, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// Validate also compiles the patterns, which would otherwise be compiled for every request.
	if err := specification.Validate(context.Background()); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			operations[route{method: method, pattern: ginSyntax.Replace(path)}] = operation
		}
	}
	return operations, nil
}

func (t operationTable) findOperation(c *gin.Context) *openapi3.Operation {
	return t[route{method: c.Request.Method, pattern: c.FullPath()}]
}

// validateRequest checks parameters and body against openapi.yaml. It calls kin-openapi directly
// because the stock Gin middleware reduces an error to text, from which the field is lost.
func validateRequest(operations operationTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.findOperation(c)
		err := validateParameters(c, operation.Parameters)
		if err == nil && operation.RequestBody != nil {
			err = validateBody(c, operation.RequestBody.Value.Content[gin.MIMEJSON].Schema.Value)
		}
		if err != nil {
			abortWithError(c, err)
		}
	}
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: map[string]string{}, Options: parameterOptions}
	for _, pathParameter := range c.Params {
		input.PathParams[pathParameter.Key] = pathParameter.Value
	}
	for _, parameter := range parameters {
		err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value)
		var schemaError *openapi3.SchemaError
		if errors.As(err, &schemaError) {
			return newInvalidRequest(parameter.Value.Name, schemaError.Reason)
		}
		if err != nil {
			return newInvalidRequest(parameter.Value.Name, "parameter is missing or malformed")
		}
	}
	return nil
}

func validateBody(c *gin.Context, schema *openapi3.Schema) error {
	body, err := readBody(c)
	if err != nil {
		return err
	}
	if !strings.EqualFold(c.ContentType(), gin.MIMEJSON) {
		return newInvalidRequest("", "Content-Type must be "+gin.MIMEJSON)
	}
	var object map[string]any
	decoder := json.NewDecoder(bytes.NewReader(body))
	// A number that overflows float64 then fails in the schema, where its field is known.
	decoder.UseNumber()
	if !utf8.Valid(body) || decoder.Decode(&object) != nil || object == nil {
		return errInvalidJSON
	}
	schema = selectRowSchema(schema, object)
	if err := schema.VisitJSON(object, schemaOptions...); err != nil {
		return describeSchemaError(err, schema, object)
	}
	c.Set(bodyKey, body)
	return nil
}

func readBody(c *gin.Context) ([]byte, error) {
	if c.Request.ContentLength > maxBodyBytes {
		return nil, errBodyTooLarge
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	var tooLarge *http.MaxBytesError
	switch {
	case errors.As(err, &tooLarge):
		return nil, errBodyTooLarge
	case errors.Is(err, os.ErrDeadlineExceeded):
		return nil, errBodyTimeout
	case err != nil:
		return nil, errInvalidJSON
	}
	return body, nil
}

// selectRowSchema resolves the oneOf of a live row and a tombstone. The alternatives exclude each
// other, so the result is the same as for the oneOf, whose own error names no field.
func selectRowSchema(schema *openapi3.Schema, object map[string]any) *openapi3.Schema {
	isTombstone := object["syncState"] == string(api.TombstoneSyncStateDeleted)
	for _, alternative := range schema.OneOf {
		if _, hasSyncState := alternative.Value.Properties["syncState"]; hasSyncState == isTombstone {
			return alternative.Value
		}
	}
	return schema
}

func describeSchemaError(err error, schema *openapi3.Schema, object map[string]any) error {
	for _, property := range slices.Sorted(maps.Keys(object)) {
		if _, isKnown := schema.Properties[property]; !isKnown {
			return newInvalidRequest(property, "property is not allowed")
		}
	}
	var schemaError *openapi3.SchemaError
	if errors.As(err, &schemaError) && len(schemaError.JSONPointer()) > 0 {
		return newInvalidRequest(schemaError.JSONPointer()[0], schemaError.Reason)
	}
	return newInvalidRequest("", "body does not match its schema")
}

func validateDateTime(text string) error {
	parsed, err := time.Parse(time.RFC3339, text)
	if err == nil {
		// Parse accepts offsets such as +24:00, which a response could not encode.
		_, err = parsed.MarshalText()
	}
	if err != nil {
		return errors.New("must be an existing time in RFC 3339 format")
	}
	return nil
}

// decodeBody decodes the validated body into a generated type.
func decodeBody(c *gin.Context, destination any) error {
	err := json.Unmarshal(c.MustGet(bodyKey).([]byte), destination)
	var typeError *json.UnmarshalTypeError
	if errors.As(err, &typeError) {
		// The schema accepts 60.0 as an integer, and Go does not. Field starts with any embedded type.
		field := typeError.Field[strings.LastIndex(typeError.Field, ".")+1:]
		return newInvalidRequest(field, "value has the wrong type or notation")
	}
	if err != nil {
		return errInvalidJSON
	}
	return nil
}
